// The rows that the tools' options are set in.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACE, TARGET } from "@/constants/theme";

export function Inset({ children }: { children: ReactNode }) {
  return <View style={styles.inset}>{children}</View>;
}

/** What the tool does, with room for a button beside it. */
export function Hint({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View style={[styles.inset, styles.row]}>
      <Text size={13} soft aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingLeft: SPACE.md },
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
