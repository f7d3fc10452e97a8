// The picker sheet: one choice from a list, with the present one ticked.
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { Icon } from "../Icon";
import type { Option } from "../Segments";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { Sheet } from "./Sheet";
import { present } from "./store";

interface Props extends Omit<Option<unknown>, "value"> {
  chosen: boolean;
  onPress(): void;
}

function Choice({ label, icon, chosen, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, { borderColor: chosen ? colors.primary : colors.border }]}
    >
      {icon && <Icon name={icon} color={colors.primary} />}
      <Text size={16} weight={chosen ? "semibold" : "regular"} style={styles.label}>
        {label}
      </Text>
      {chosen && <Icon name="check-circle" color={colors.primary} />}
    </Touchable>
  );
}

/** Gives undefined when the user backs out. */
export function choose<Value>(title: string, options: Option<Value>[], chosen?: Value) {
  return present<Value>((close) => (
    <Sheet title={title} onClose={close}>
      {options.map(({ value, ...option }, at) => (
        <Choice key={at} {...option} chosen={value === chosen} onPress={() => close(value)} />
      ))}
    </Sheet>
  ));
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 14,
    borderRadius: 16,
    borderWidth: 2,
  },
  label: { flex: 1 },
});
