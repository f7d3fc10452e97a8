// Pages to put in order, by dragging or from each one's menu. A long document shows in batches.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "../Chip";
import { askForPage } from "../dialogs";
import { type MenuItem, toast } from "../overlay";
import type { Tile } from "./PageTile";
import { SortableTiles } from "./SortableTiles";

/** Every tile that can be dragged is mounted, and 500 of them take seconds even on a computer. */
const BATCH = 50;

interface Props<Page> {
  hint: string;
  pages: Page[];
  describe(page: Page, index: number): Tile;
  onOrder(ids: string[]): void;
}

export function PageGrid<Page extends { id: string }>(props: Props<Page>) {
  const { hint, pages, describe, onOrder } = props;
  const { t } = useTranslation();
  const ids = pages.map(({ id }) => id);
  const total = ids.length;
  const starts = Array.from({ length: Math.ceil(total / BATCH) }, (_, at) => at * BATCH);
  const [wanted, setWanted] = useState(0);
  const start = Math.min(wanted, starts.at(-1) ?? 0);
  const end = start + BATCH;

  function move(from: number, to: number) {
    const order = [...ids];
    order.splice(to, 0, ...order.splice(from, 1));
    onOrder(order);
    const inSight = Math.abs(to - from) <= 1 && to >= start && to < end;
    if (!inSight) toast(t("pages.moved", { place: to + 1 }));
  }

  async function moveFar(from: number) {
    const to = await askForPage({ title: t("pages.moveTo"), action: t("common.move"), total });
    if (to !== undefined) move(from, to);
  }

  function movesOf(at: number): MenuItem[] {
    const moves: (MenuItem | false)[] = [
      at > 0 && { label: t("pages.earlier"), icon: "arrow-left", onPress: () => move(at, at - 1) },
      at < total - 1 && {
        label: t("pages.later"),
        icon: "arrow-right",
        onPress: () => move(at, at + 1),
      },
      total > 2 && { label: t("pages.moveTo"), icon: "swap-vertical", onPress: () => moveFar(at) },
    ];
    return moves.filter((item) => item !== false);
  }

  const tiles = pages.slice(start, end).map((page, at) => {
    const tile = describe(page, start + at);
    return { ...tile, menu: [...tile.menu, ...movesOf(start + at)] };
  });

  return (
    <>
      {starts.length > 1 && (
        <ChipRow>
          {starts.map((each) => {
            const [first, last] = [each + 1, Math.min(each + BATCH, total)];
            return (
              <Chip
                key={each}
                label={`${first}–${last}`}
                aria-label={t("pages.batch", { first, last })}
                chosen={each === start}
                onPress={() => setWanted(each)}
              />
            );
          })}
        </ChipRow>
      )}
      <SortableTiles
        key={start}
        hint={hint}
        tiles={tiles}
        onOrder={(batch) => onOrder([...ids.slice(0, start), ...batch, ...ids.slice(end)])}
      />
    </>
  );
}
