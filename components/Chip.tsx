// A choice in the shape of a pill, and the rows that hold such choices.
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { GUTTER, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  chosen?: boolean;
  /** Shares its row evenly, with less room at its sides where the row is short. */
  stretchy?: boolean;
  /** "radio" for one of several, "checkbox" for any of several, "button" for an action. */
  role?: "radio" | "checkbox" | "button";
}

export function Chip({
  label,
  icon,
  chosen = false,
  stretchy,
  role = "radio",
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const color = chosen ? colors.onPrimary : colors.onPrimaryTint;
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : chosen}
      {...rest}
      style={[stretchy && styles.stretchy, style]}
    >
      <View
        style={[
          styles.chip,
          stretchy && styles.tight,
          { backgroundColor: chosen ? colors.primary : colors.primaryTint },
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text size={13} weight="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line that scrolls sideways, from edge to edge. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** As many lines as the chips need. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    borderRadius: 20,
    paddingHorizontal: 12,
  },
  stretchy: { flexGrow: 1 },
  tight: { paddingHorizontal: 6 },
  label: { maxWidth: 220 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: 6, paddingHorizontal: GUTTER },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
