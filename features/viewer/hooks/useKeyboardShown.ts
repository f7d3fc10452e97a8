import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange: () => void) {
  const events = ["keyboardDidShow", "keyboardDidHide"] as const;
  const listening = events.map((event) => Keyboard.addListener(event, onChange));
  return () => listening.forEach((each) => each.remove());
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
