// Fills the place of something that is still loading.
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

export function Spinner({ color, small }: { color?: string; small?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size={small ? "small" : "large"}
      color={color ?? colors.primary}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
