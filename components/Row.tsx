// The rows of settings, forms and fact lists: a label and hint, then a value, chevron or switch.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Toggle } from "./Toggle";
import { Touchable } from "./Touchable";

interface Labelled {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  /** Drops the side padding, inside a dialog or a sheet. */
  flush?: boolean;
}

function Content({
  label,
  hint,
  icon,
  danger,
  flush,
  children,
}: Labelled & { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, !flush && styles.inset]}>
      {icon && <Icon name={icon} color={danger ? colors.danger : colors.primary} />}
      <View style={styles.words}>
        <Text size={16} color={danger ? colors.danger : undefined}>
          {label}
        </Text>
        {hint !== undefined && (
          <Text size={13} soft>
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface RowProps extends Labelled {
  value?: string;
  disabled?: boolean;
  onPress?(): void;
}

export function Row({ value, disabled, onPress, ...labelled }: RowProps) {
  const { colors } = useTheme();
  const content = (
    <Content {...labelled}>
      {value !== undefined && (
        <Text size={14} soft style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && !labelled.danger && <Icon name="chevron-right" color={colors.softText} />}
    </Content>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

interface SwitchProps extends Labelled {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...labelled }: SwitchProps) {
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)}>
      <Content {...labelled}>
        <Toggle on={on} />
      </Content>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  inset: { paddingHorizontal: SPACE.md },
  words: { flex: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
