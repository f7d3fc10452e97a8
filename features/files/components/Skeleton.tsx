// Blank rows that hold the list's place while it loads.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { GUTTER, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const NAME_WIDTHS = ["70%", "50%", "80%", "60%", "45%"] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const blank = { backgroundColor: useTheme().colors.muted };
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {NAME_WIDTHS.map((width) => (
        <Card key={width} style={styles.row}>
          <View style={[styles.page, blank]} />
          <View style={styles.words}>
            <View style={[styles.name, blank, { width }]} />
            <View style={[styles.facts, blank]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACE.sm, padding: GUTTER, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  page: { width: 44, height: 56, borderRadius: 8 },
  words: { flex: 1, gap: SPACE.sm },
  name: { height: 14, borderRadius: 7 },
  facts: { width: "40%", height: 10, borderRadius: 5 },
});
