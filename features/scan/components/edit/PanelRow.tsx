// A row of a tool's options: a hint or a slider, with room for a button beside it.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE, TARGET } from "@/constants/theme";

export function PanelRow({ children, button }: { children: ReactNode; button?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center", paddingLeft: SPACE.md },
  main: { flex: 1 },
});
