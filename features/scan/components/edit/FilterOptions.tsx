// The four filters, the threshold of Black & White, and the way to give all pages the same.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { toast } from "@/components/overlay";
import { Range } from "@/components/Range";
import { THRESHOLD } from "@/constants/limits";
import { TARGET } from "@/constants/theme";
import type { Filter, Recipe } from "@/types/recipe";

import { Hint, Inset } from "./panelRows";
import type { History } from "../../store/edit/history";

const FILTERS: Filter[] = ["enhance", "original", "greyscale", "blackWhite"];

interface Props extends Pick<History, "change" | "tryOut"> {
  recipe: Recipe;
  pageIds: string[];
}

export function FilterOptions({ recipe: { filter, threshold }, pageIds, change, tryOut }: Props) {
  const { t } = useTranslation();

  function applyToAll() {
    change({ filter, threshold }, pageIds);
    toast(t("edit.onAllPages", { filter: t(`edit.filters.${filter}`), total: pageIds.length }));
  }

  return (
    <>
      {filter === "blackWhite" && (
        <Inset>
          <Range
            label={t("edit.threshold")}
            min={THRESHOLD.min}
            max={THRESHOLD.max}
            nudge={5}
            value={threshold}
            onChange={(value) => tryOut({ threshold: value })}
            onSettle={(value) => change({ threshold: value })}
          />
        </Inset>
      )}
      <Hint text={t(`edit.filterHints.${filter}`)}>
        {pageIds.length > 1 && (
          <Button
            kind="plain"
            icon="check-all"
            label={t("edit.allPages")}
            aria-label={t("edit.filterAllPages")}
            onPress={applyToAll}
            style={styles.all}
          />
        )}
      </Hint>
      <View role="radiogroup" aria-label={t("edit.tools.filter")}>
        <ChipRow>
          {FILTERS.map((name) => (
            <Chip
              key={name}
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

const styles = StyleSheet.create({ all: { minHeight: TARGET, maxWidth: "50%" } });
