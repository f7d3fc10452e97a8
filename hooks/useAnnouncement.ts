import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say the words when they appear, and again whenever they change. */
export function useAnnouncement(words: string | false): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
