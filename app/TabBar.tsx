// The bottom tabs; the active icon sits in a gradient pill.
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Bar } from "@/components/Bar";
import { Gradient } from "@/components/Gradient";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { FIXED } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TabRoutes } from "@/types/routes";

const ICONS: Record<keyof TabRoutes, IconName> = {
  Files: "folder-outline",
  Scan: "line-scan",
  Settings: "cog-outline",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frame = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };
  return (
    <Bar role="tablist" style={[styles.bar, frame]}>
      {state.routes.map((route, at) => {
        const name = route.name as keyof TabRoutes;
        const active = at === state.index;
        const Tile = active ? Gradient : View;
        const open = () => {
          const press = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!active && !press.defaultPrevented) navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            onPress={open}
            style={styles.tab}
          >
            <Tile style={styles.tile}>
              <Icon name={ICONS[name]} color={active ? FIXED.white : colors.softText} />
            </Tile>
            <Text
              size={12}
              weight={active ? "bold" : "regular"}
              color={active ? colors.primary : colors.softText}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 200, alignItems: "center", gap: 2, paddingTop: 8, paddingBottom: 6 },
  tile: { width: 60, height: 32, alignItems: "center", justifyContent: "center", borderRadius: 16 },
});
