// Prepares one page of a document that is being put together. Whatever can be is taken from its
// PDF as it is, so that a page loses nothing however often its document is rebuilt.
import { carryRect } from "@/core/geometry/rects";
import { addTurn, turnRect, turnSize } from "@/core/geometry/turns";
import type { Rect } from "@/types/geometry";
import type { Page } from "@/types/library";

import type { Context } from "../context";
import { laySheet, type Sheet, turnPicture, type Workplace } from "../draft";
import { encodeScan } from "../imaging";
import type { NewPage } from "../library";
import { type Move, placeAgain } from "./placing";
import { needsRereading, type Source } from "./sources";

export type Part = (
  | { page: Sheet; stored?: undefined }
  | { page: NewPage; stored: Pick<Source, "document" | "turn"> & { index: number } }
) & {
  /** The saved page whose annotations and text this one takes over. */
  heirOf?: { pageId: string; move?: Move; reread?: boolean };
};

export interface Assembly extends Workplace {
  /** For pages that are added. The others keep their own. */
  footer: boolean;
  /** Whether a page that has not changed keeps its id, as it does in its own document. */
  keepIds: boolean;
}

type Scanned = Page & { imagePath: string; picture: Rect };

function isScanned(page: Page): page is Scanned {
  return page.imagePath !== null;
}

async function takeStored(
  ctx: Context,
  source: Source,
  saved: Page,
  into: Assembly,
): Promise<Part> {
  const { document, turn } = source;
  const id = into.keepIds && turn === 0 ? saved.id : ctx.device.system.newId();
  const imagePath = `${into.folder}/${id}.jpg`;
  if (saved.imagePath) await ctx.files.copy(saved.imagePath, imagePath);
  const moveRect = (rect: Rect) => turnRect(rect, saved, turn);
  return {
    page: {
      ...saved,
      ...turnSize(saved, turn),
      id,
      imagePath: saved.imagePath && imagePath,
      rotation: addTurn(saved.rotation, turn),
    },
    stored: { document, index: saved.index, turn },
    heirOf: { pageId: saved.id, move: turn === 0 ? undefined : { moveRect, turn } },
  };
}

/** The picture is turned and not the PDF page, so the sheet stays upright with its footer below. */
async function turnScan(ctx: Context, { turn }: Source, saved: Scanned, into: Assembly) {
  const id = ctx.device.system.newId();
  const [path, to] = [`${into.folder}/${id}.jpg`, `${into.scratch}/${id}`];
  const size = await turnPicture(ctx, saved.imagePath, path, turn);
  const encoded = await encodeScan(ctx, { path, size, to, plain: saved.plain });
  return { ...saved, id, imagePath: path, encoded };
}

function layNew(ctx: Context, { sides, saved }: Source, into: Assembly): Promise<Sheet> {
  const footer = saved?.footer ?? into.footer;
  return laySheet(ctx, sides, { id: ctx.device.system.newId(), footer }, into);
}

export async function preparePart(ctx: Context, source: Source, into: Assembly): Promise<Part> {
  const { saved, turn } = source;
  const draft = source.sides.at(0);
  if (!saved) return { page: await layNew(ctx, source, into) };
  if (!isScanned(saved) || (!draft && turn === 0)) return takeStored(ctx, source, saved, into);

  const page = await (draft ? layNew(ctx, source, into) : turnScan(ctx, source, saved, into));
  const heirOf = { pageId: saved.id, reread: draft && needsRereading(draft) };
  if (draft && draft.kind !== "saved") {
    // A retake shows the same paper, so each mark keeps its place on that paper.
    const moveRect = (rect: Rect) => carryRect(rect, saved.picture, page.picture);
    return { page, heirOf: { ...heirOf, move: { moveRect, turn: 0 } } };
  }
  const { picture, ...move } = placeAgain(saved, page.encoded.size, turn, draft);
  return {
    page: { ...page, picture, rotation: addTurn(saved.rotation, turn) },
    heirOf: { ...heirOf, move },
  };
}
