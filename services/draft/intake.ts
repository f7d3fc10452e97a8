// The ways into a draft: a shot, picked photos, and a saved page that is opened again.
import { MAX_SCAN_PAGES } from "@/constants/limits";
import { explain, Refusal, throwIfCancelled } from "@/core/jobs";
import type { DraftPage, Placement } from "@/types/draft";
import type { OutsideFile } from "@/types/files";
import type { Rotation } from "@/types/geometry";
import type { Job } from "@/types/jobs";
import type { Page } from "@/types/library";

import type { Context } from "../context";
import { bitmapTurns, INITIAL_RECIPE } from "../imaging";
import { requireSpace, withScratch, writeThenCommit } from "../storage";
import { normalisePhoto } from "./photo";
import { STEPS } from "./steps";
import { draftPages, dropPages, folderOfPage, mirrorDraft } from "./store";

type Arrival = Pick<DraftPage, "photoPath" | "photoSize" | "photoBytes"> & Partial<DraftPage>;

/** Colours as the camera saw them, so that the face and the hologram on a card are unharmed. */
const UNFILTERED = { ...INITIAL_RECIPE, filter: "original" } as const;

async function addPage(
  ctx: Context,
  { documentId = null, slot, card }: Placement,
  bring: (folder: string) => Promise<Arrival>,
): Promise<string> {
  const id = ctx.device.system.newId();
  await writeThenCommit(ctx, folderOfPage(id), async () => {
    const arrival = await bring(folderOfPage(id));
    return async (tx, drop) => {
      await dropPages("removed")(tx, drop);
      const others = await draftPages.select(tx, "WHERE documentId IS ?", [documentId]);
      const retaken = others.find((page) => page.slot === slot);
      if (retaken) await dropPages("id = ?", [retaken.id])(tx, drop);
      else if (others.length >= MAX_SCAN_PAGES) {
        throw new Refusal("scan.limit", { limit: MAX_SCAN_PAGES });
      }
      const isCard = card ?? retaken?.kind === "card";
      await draftPages.insert(tx, [
        {
          id,
          documentId,
          slot: slot ?? id,
          position: retaken?.position ?? Math.max(-1, ...others.map((page) => page.position)) + 1,
          removed: false,
          kind: isCard ? "card" : "paper",
          cleaned: false,
          halfPath: null,
          recipe: isCard ? UNFILTERED : INITIAL_RECIPE,
          chosen: [],
          foundCorners: null,
          blurred: false,
          steps: STEPS.filter((step) => step !== "normalise" || !arrival.photoSize),
          drawing: null,
          encoded: null,
          ...arrival,
        },
      ]);
    };
  });
  await mirrorDraft(ctx);
  return id;
}

async function keepAsItIs(ctx: Context, file: OutsideFile, folder: string): Promise<Arrival> {
  const photoPath = `${folder}/shot.jpg`;
  await requireSpace(ctx, file.size ?? 0);
  await ctx.files.bringIn(file, photoPath);
  return { photoPath, photoSize: null, photoBytes: (await ctx.files.size(photoPath)) ?? 0 };
}

/** Returns as soon as the shot is safely on disk. All work on it comes later. */
export async function addShot(ctx: Context, shot: OutsideFile, placement: Placement = {}) {
  await addPage(ctx, placement, (folder) => keepAsItIs(ctx, shot, folder));
}

/** The original is safe where it is, so a picked photo joins only once it has proved readable. */
function addPhoto(ctx: Context, file: OutsideFile, placement: Placement) {
  return addPage(ctx, placement, (folder) =>
    withScratch(ctx, async (scratch) => {
      const kept = await keepAsItIs(ctx, file, scratch);
      const photoPath = `${folder}/photo.jpg`;
      const photoSize = await normalisePhoto(ctx, kept.photoPath, photoPath);
      return { ...kept, photoPath, photoSize };
    }),
  );
}

interface Intake {
  /** The names of the photos that could not be read. */
  skipped: string[];
  /** How many photos came after the scan was full. */
  overLimit: number;
}

/** Adds photos in their order. Those that are in when it is cancelled or the disk fills stay in. */
export function addPhotos(
  ctx: Context,
  files: OutsideFile[],
  placement: Placement = {},
  { signal, onProgress }: Job = {},
): Promise<Intake> {
  return bitmapTurns(ctx)(async () => {
    const intake: Intake = { skipped: [], overLimit: 0 };
    for (const [done, file] of files.entries()) {
      throwIfCancelled(signal);
      onProgress?.({ done, total: files.length });
      try {
        await addPhoto(ctx, file, placement);
      } catch (error) {
        const { key } = explain(error);
        if (key === "errors.noSpace") throw error;
        if (key === "scan.limit") return { ...intake, overLimit: files.length - done };
        intake.skipped.push(file.name);
      }
    }
    return intake;
  });
}

/** Makes a saved scan a draft page again, for Smart Edit to work on, and gives that page's id. */
export function reopenPage(ctx: Context, page: Page & { imagePath: string }, rotation: Rotation) {
  return addPage(ctx, { documentId: page.documentId, slot: page.id }, async (folder) => {
    const photoPath = `${folder}/photo.jpg`;
    return {
      kind: "saved",
      cleaned: !page.plain,
      photoPath,
      photoSize: await bitmapTurns(ctx)(() => normalisePhoto(ctx, page.imagePath, photoPath)),
      photoBytes: (await ctx.files.size(page.imagePath)) ?? 0,
      recipe: { ...UNFILTERED, rotation },
      steps: ["draw"],
    };
  });
}
