// Cards in a scrolling column that stays readable on a tablet.
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, GUTTER, SPACE } from "@/constants/theme";

export function ScrollColumn({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: COLUMN, alignSelf: "center", gap: 12, padding: GUTTER },
});
