// One page in the grid: its picture and number, what is wrong with it, and its buttons.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FIXED, SPACE, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Card } from "../Card";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { type MenuItem, showMenu } from "../overlay";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { PagePicture, type Picture } from "./PagePicture";
import { Bar } from "../Bar";

export interface Tile {
  id: string;
  label: string;
  picture: Picture;
  /** Undefined where a tap opens the page instead of selecting it. */
  selected?: boolean;
  /** What is wrong with the page, and the one tap that mends it. */
  flag?: { text: string; remedy: MenuItem };
  menu: MenuItem[];
  onPress(): void;
  onRotate(): void;
  onDelete(): void;
}

export function PageTile({ label, picture, selected, flag, menu, ...on }: Tile) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const named = (action: string) => `${action}: ${label}`;
  return (
    <Card>
      <View style={[styles.top, { backgroundColor: colors.border }]}>
        <Touchable
          role={selected === undefined ? "button" : "checkbox"}
          aria-checked={selected}
          aria-label={label}
          onPress={on.onPress}
          style={styles.picture}
        >
          <PagePicture {...picture} />
          <Bar style={styles.number}>
            <Text size={12} weight="semibold" color={FIXED.white}>
              {label}
            </Text>
          </Bar>
          {selected && (
            <View style={[styles.tick, { backgroundColor: colors.primary }]}>
              <Icon name="check" size={18} color={colors.onPrimary} />
            </View>
          )}
        </Touchable>
        {flag && (
          <Touchable
            aria-label={`${flag.text}. ${named(flag.remedy.label)}`}
            onPress={() => flag.remedy.onPress()}
            style={[styles.flag, { backgroundColor: colors.warningTint }]}
          >
            <Text size={12} color={colors.warning} style={styles.flagText}>
              {flag.text}
            </Text>
            <Text size={13} weight="bold" color={colors.warning}>
              {flag.remedy.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.buttons}>
        <IconButton icon="rotate-right" label={named(t("pages.rotate"))} onPress={on.onRotate} />
        <IconButton icon="delete-outline" label={named(t("common.delete"))} onPress={on.onDelete} />
        <IconButton
          icon="dots-vertical"
          label={named(t("pages.options"))}
          disabled={menu.length === 0}
          onPress={() => showMenu(label, menu)}
        />
      </View>
      {selected && (
        <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colors.primary }]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { aspectRatio: 0.8, overflow: "hidden", borderTopLeftRadius: 14, borderTopRightRadius: 14 },
  picture: { flex: 1, padding: SPACE.sm },
  number: {
    position: "absolute",
    left: 6,
    bottom: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: FIXED.pill,
  },
  tick: { position: "absolute", top: SPACE.sm, right: SPACE.sm, padding: 3, borderRadius: 12 },
  flag: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  flagText: { flexShrink: 1 },
  buttons: { height: TARGET, flexDirection: "row", justifyContent: "space-around" },
  ring: { borderWidth: 3, borderRadius: 14, pointerEvents: "none" },
});
