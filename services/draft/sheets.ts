// Lays finished pages on A4 sheets. A page has one to itself, and a card's two sides share one.
import { A4 } from "@/constants/limits";
import type { EncodedPage } from "@/types/calls/imaging";
import type { DraftPage, FinishedPage } from "@/types/draft";
import type { Rect } from "@/types/geometry";

import type { Context } from "../context";
import { composeCard, encodeScan } from "../imaging";
import type { NewPage } from "../library";
import { placePicture } from "../pdf";
import { requireSpace } from "../storage";
import { isPlain } from "./steps";

/** A scanned page's row, with the layers that its PDF page is made of. */
export type Sheet = NewPage & { imagePath: string; picture: Rect; encoded: EncodedPage };

export interface Workplace {
  /** The document's own folder. */
  folder: string;
  scratch: string;
}

/** A card's side is the back of the one before it, unless that has its back already. */
export function groupBySheet<Item extends { kind?: DraftPage["kind"] }>(items: Item[]): Item[][] {
  const sheets: Item[][] = [];
  for (const item of items) {
    const last = sheets.at(-1);
    if (item.kind === "card" && last?.length === 1 && last[0].kind === "card") last.push(item);
    else sheets.push([item]);
  }
  return sheets;
}

async function copyDrawing(ctx: Context, { drawing }: FinishedPage, to: string, footer: boolean) {
  await requireSpace(ctx, (await ctx.files.size(drawing.path)) ?? 0);
  await ctx.files.copy(drawing.path, to);
  return { size: drawing.size, picture: placePicture(drawing.size, footer) };
}

export async function laySheet(
  ctx: Context,
  sides: FinishedPage[],
  { id, footer }: Pick<NewPage, "id" | "footer">,
  { folder, scratch }: Workplace,
): Promise<Sheet> {
  const [page] = sides;
  const path = `${folder}/${id}.jpg`;
  const { size, picture } =
    page.kind === "card"
      ? await composeCard(ctx, { sides: sides.map(({ drawing }) => drawing.path), to: path })
      : await copyDrawing(ctx, page, path, footer);
  const plain = page.kind === "card" || isPlain(page);
  return {
    ...A4,
    id,
    imagePath: path,
    rotation: page.recipe.rotation,
    edited: sides.some(({ chosen }) => chosen.some((part) => part !== "rotation")),
    picture,
    footer,
    plain,
    encoded: page.encoded ?? (await encodeScan(ctx, { path, size, plain, to: `${scratch}/${id}` })),
  };
}
