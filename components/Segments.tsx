// One choice of a few, all in view.
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  chosen: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ label, options, chosen, onChange }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const active = option.value === chosen;
        const color = active ? colors.onPrimary : colors.onMuted;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[styles.segment, active && { backgroundColor: colors.primary }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text size={13} weight="semibold" color={color} centred style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: 10 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: SPACE.sm,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
