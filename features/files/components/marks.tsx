// The small signs on a document: its OCR badge, its star and its tick.
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useTheme } from "@/hooks/useTheme";

import type { BadgeLook } from "../hooks/useBadge";

/** Two digits fit in the tick's disc. */
const LAST_NUMBERED = 99;

export function Badge({ label, color, ground }: BadgeLook) {
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      <Text size={11} weight="bold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** `backed` sets it on a disc, to stand out over a picture. */
export function Star({ backed }: { backed?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={backed && [styles.disc, { backgroundColor: colors.warningTint }]}>
      <Icon name="star" size={backed ? 15 : 18} color={colors.star} />
    </View>
  );
}

/** `place` is the document's turn in the selection, from 1, or 0 when it is not ticked. */
export function Tick({ place }: { place: number }) {
  const { colors } = useTheme();
  const look = place
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <View aria-hidden style={[styles.tick, look]}>
      {place > LAST_NUMBERED && <Icon name="check" size={16} color={colors.onPrimary} />}
      {place > 0 && place <= LAST_NUMBERED && (
        <Text size={12} weight="bold" color={colors.onPrimary} maxFontSizeMultiplier={1}>
          {place}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingVertical: 1, paddingHorizontal: 6, borderRadius: 6 },
  disc: { padding: 2, borderRadius: 12 },
  tick: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 2,
  },
});
