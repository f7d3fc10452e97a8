// A document's or a page's actions, at the bottom right where the thumb is.
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { attempt } from "./questions";
import { Scrim } from "./Scrim";
import { present } from "./store";

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress(): unknown;
}

interface Props {
  title: string;
  items: MenuItem[];
  onClose(item?: MenuItem): void;
}

function Menu({ title, items, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const marginBottom = useSafeAreaInsets().bottom;
  const cancel: MenuItem = { label: t("common.cancel"), icon: "close", onPress: () => {} };
  return (
    <Scrim
      label={title}
      onClose={onClose}
      place={styles.place}
      panel={[styles.panel, { marginBottom }]}
    >
      <Text role="heading" weight="semibold" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <ScrollView>
        {[...items, cancel].map((item) => (
          <Touchable
            key={item.label}
            onPress={() => onClose(item)}
            style={[styles.item, { borderColor: colors.border }]}
          >
            <Icon name={item.icon} color={item.danger ? colors.danger : colors.softText} />
            <Text size={16} color={item.danger ? colors.danger : undefined} style={styles.label}>
              {item.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Scrim>
  );
}

/** Runs the chosen item, and shows its error if it fails. */
export async function showMenu(title: string, items: MenuItem[]): Promise<void> {
  const chosen = await present<MenuItem>((close) => (
    <Menu title={title} items={items} onClose={close} />
  ));
  await attempt(async () => chosen?.onPress());
}

const styles = StyleSheet.create({
  place: { alignItems: "flex-end", justifyContent: "flex-end", padding: 12 },
  panel: { width: 256, maxWidth: "100%", borderRadius: 12 },
  title: { margin: SPACE.md, marginVertical: 14 },
  item: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});
