// Text that a screen reader says by itself when it changes, and at once if it is an alert.
import { type ComponentProps, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text } from "./Text";

export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  const { children: words, role } = props;
  const known = useRef(role === "alert" ? "" : words);

  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === "ios" && words !== known.current)
      AccessibilityInfo.announceForAccessibility(words);
    known.current = words;
  }, [words]);

  // On Android, only a View knows aria-live by that name.
  return <Text aria-live="polite" accessibilityLiveRegion="polite" {...props} />;
}
