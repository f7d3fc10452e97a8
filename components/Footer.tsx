// The buttons that close an editing screen, clear of the home bar.
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Bar } from "./Bar";
import type { ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";

export function Footer({ buttons }: { buttons: ButtonProps[] }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <Bar
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View style={styles.column}>
        <ButtonRow buttons={buttons} />
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  footer: { padding: 12, borderTopWidth: 1 },
  column: { width: "100%", maxWidth: COLUMN, alignSelf: "center" },
});
