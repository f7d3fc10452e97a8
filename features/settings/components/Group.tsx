// A titled card of ruled rows that folds away.
import { Children, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props {
  title: string;
  icon: IconName;
  folded?: boolean;
  children: ReactNode;
}

export function Group({ title, icon, folded = false, children }: Props) {
  const { colors } = useTheme();
  const [open, setOpen] = useState(!folded);
  const rule = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <Card>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Icon name={icon} size={20} color={colors.primary} />
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? "chevron-up" : "chevron-down"} color={colors.softText} />
      </Touchable>
      {open && Children.map(children, (row) => <View style={rule}>{row}</View>)}
    </Card>
  );
}

/** A row whose control lies under its label. */
export function Stacked({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.stacked}>
      <Text size={16}>{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACE.md,
  },
  title: { flex: 1 },
  stacked: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
