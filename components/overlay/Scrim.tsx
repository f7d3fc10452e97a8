// What dialogs, sheets and menus share: the dimmed ground, the ways out, and a panel that fades in.
import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FIXED, SHADOWS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackButton } from "@/hooks/useBackButton";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  label: string;
  /** Called by the back button, and by a tap outside the panel unless it is `firm`. */
  onClose(): void;
  firm?: boolean;
  place: StyleProp<ViewStyle>;
  panel: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Scrim({ label, onClose, firm, place, panel, children }: Props) {
  const { colors, duration, reduceMotion } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  useBackButton(true, onClose);
  useAnnouncement(label);
  return (
    <Animated.View
      entering={reduceMotion ? undefined : FadeIn.duration(duration)}
      style={styles.scrim}
    >
      {!firm && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <View style={[styles.room, place, { paddingTop }]}>
          <View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={() => onClose()}
            style={[styles.panel, { backgroundColor: colors.card }, panel]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: FIXED.scrim },
  room: { flex: 1, pointerEvents: "box-none" },
  panel: { flexShrink: 1, overflow: "hidden", boxShadow: SHADOWS.large },
});
