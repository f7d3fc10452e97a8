// The strip above the tools: a line that says what to do, and rows of controls under it.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { attempt } from "@/components/overlay";
import { FIXED, SPACE } from "@/constants/theme";

export interface BarAction {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

export function BarButtons({ actions }: { actions: BarAction[] }) {
  return (
    <View style={styles.buttons}>
      {actions.map(({ icon, label, onPress }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={label}
          color={FIXED.white}
          onPress={() => attempt(async () => onPress())}
        />
      ))}
    </View>
  );
}

interface Props {
  hint: string;
  /** Buttons beside the hint. */
  actions?: BarAction[];
  children?: ReactNode;
}

export function OptionsBar({ hint, actions = [], children }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <LiveText size={12} color={FIXED.onBar} style={styles.hint}>
          {hint}
        </LiveText>
        <BarButtons actions={actions} />
      </View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: FIXED.glass,
  },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  hint: { flex: 1, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  buttons: { flexDirection: "row" },
});
