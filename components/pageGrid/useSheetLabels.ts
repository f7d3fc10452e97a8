// Numbers pages as the PDF will: a card's two sides share one number.
import { useTranslation } from "react-i18next";

import { groupBySheet } from "@/services/draft";
import type { DraftPage } from "@/types/draft";

export function useSheetLabels(pages: Partial<Pick<DraftPage, "kind">>[]) {
  const { t } = useTranslation();
  const sheets = groupBySheet(pages);
  const places = sheets.flatMap((sides, at) =>
    sides.map(({ kind }, side) => ({ kind, side, page: at + 1 })),
  );

  function labelAt(index: number): string {
    const { kind, side, page } = places[index];
    return t(kind !== "card" ? "common.page" : side === 0 ? "pages.front" : "pages.back", { page });
  }

  return { labelAt, count: t("common.pages", { count: sheets.length }) };
}
