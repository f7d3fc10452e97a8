// A short word about what just happened, with at most one action.
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FIXED, SHADOWS, SPACE, TARGET } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { hideToast, type ToastAction } from "./store";

/** Time to read each letter, on top of the time to notice the toast or to reach its action. */
const MS_PER_LETTER = 30;

export function Toast({ text, action }: { text: string; action?: ToastAction }) {
  const bottom = useSafeAreaInsets().bottom + 132;

  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(hideToast, (action ? 6000 : 2500) + text.length * MS_PER_LETTER);
    return () => clearTimeout(timer);
  }, [text, action]);

  function act() {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.strip, { bottom }]}>
      <View role="status" style={[styles.toast, !action && styles.untouchable]}>
        <Text size={14} weight="semibold" color={FIXED.white} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={act}>
            <Text size={14} weight="bold" color={FIXED.toastAction} centred>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    minHeight: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: FIXED.glass,
    backgroundColor: FIXED.toast,
    boxShadow: SHADOWS.large,
  },
  untouchable: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingVertical: 10 },
});
