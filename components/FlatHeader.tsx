// The ruled bar at the top of reading and editing screens.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Bar } from "./Bar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string;
  onBack(): void;
  /** Makes the titles a button. */
  titleAction?: { hint: string; onPress(): void };
  /** Icon buttons. */
  actions?: ReactNode;
}

export function FlatHeader({ title, subtitle, onBack, titleAction, actions }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + 6;
  const titles = (
    <>
      <Text role="heading" size={16} weight="semibold" numberOfLines={1} ellipsizeMode="middle">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text size={12} soft numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Bar
      style={[styles.bar, { paddingTop, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", padding: 6, borderBottomWidth: 1 },
  titles: { flex: 1, paddingHorizontal: SPACE.xs },
});
