// The gradient card that floats at the top of browsing screens.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, FIXED, GUTTER, SHADOWS, SPACE, TARGET } from "@/constants/theme";

import { Bar } from "./Bar";
import { Gradient } from "./Gradient";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Glass icon buttons. */
  actions?: ReactNode;
  /** A second row, such as a search field. */
  children?: ReactNode;
}

export function HeaderCard({ title, subtitle, onBack, actions, children }: Props) {
  const { t } = useTranslation();
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <Bar style={styles.column}>
      <Gradient kind="header" style={[styles.card, { marginTop }]}>
        <View style={styles.row}>
          {onBack && (
            <IconButton glass icon="arrow-left" label={t("common.back")} onPress={onBack} />
          )}
          <View style={styles.titles}>
            <Text role="heading" size={21} weight="bold" color={FIXED.white} numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size={13} color={FIXED.white} numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {children}
      </Gradient>
    </Bar>
  );
}

const styles = StyleSheet.create({
  column: { width: "100%", maxWidth: COLUMN, alignSelf: "center" },
  card: {
    gap: 12,
    marginHorizontal: GUTTER,
    marginBottom: SPACE.xs,
    padding: 14,
    borderRadius: 18,
    boxShadow: SHADOWS.large,
  },
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  titles: { flex: 1, paddingLeft: SPACE.xs },
});
