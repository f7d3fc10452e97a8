// The four filters, the threshold of Black & White, and the way to give all pages the same.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { LiveText } from "@/components/LiveText";
import { toast } from "@/components/overlay";
import { Range } from "@/components/Range";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { THRESHOLD } from "@/constants/limits";
import { GUTTER } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { Filter, Recipe } from "@/types/recipe";

import { PanelRow } from "./PanelRow";
import type { History } from "../../store/edit/history";

const FILTERS: Filter[] = ["enhance", "original", "greyscale", "blackWhite"];

interface Props extends Pick<History, "change" | "tryOut"> {
  recipe: Recipe;
  pageIds: string[];
}

export function FilterOptions({ recipe: { filter, threshold }, pageIds, change, tryOut }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function applyToAll() {
    change({ filter, threshold }, pageIds);
    toast(t("edit.onAllPages", { filter: t(`edit.filters.${filter}`), total: pageIds.length }));
  }

  const toAll = (
    <Touchable aria-label={t("edit.filterAllPages")} onPress={applyToAll} style={styles.all}>
      <Icon name="check-all" size={18} color={colors.primary} />
      <Text size={12} weight="semibold" color={colors.primary}>
        {t("edit.allPages")}
      </Text>
    </Touchable>
  );
  return (
    <>
      <PanelRow button={pageIds.length > 1 && toAll}>
        {filter === "blackWhite" ? (
          <Range
            label={t("edit.threshold")}
            min={THRESHOLD.min}
            max={THRESHOLD.max}
            nudge={5}
            value={threshold}
            onChange={(value) => tryOut({ threshold: value })}
            onSettle={(value) => change({ threshold: value })}
          />
        ) : (
          <LiveText size={13} soft>
            {t(`edit.filterHints.${filter}`)}
          </LiveText>
        )}
      </PanelRow>
      <View role="radiogroup" aria-label={t("edit.tools.filter")}>
        <ChipRow>
          {FILTERS.map((name) => (
            <Chip
              key={name}
              stretchy
              label={t(`edit.filters.${name}`)}
              chosen={name === filter}
              onPress={() => name !== filter && change({ filter: name })}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  all: { alignItems: "center", paddingRight: GUTTER },
});
