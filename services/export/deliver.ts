// Hands finished copies to another app, or to a folder of the user's.
import { MIME } from "@/constants/files";
import { throwIfCancelled } from "@/core/jobs";
import { fileNameFor } from "@/core/names";
import type { Destination } from "@/types/files";
import type { Job } from "@/types/jobs";

import { writeZip } from "../archive";
import type { Context } from "../context";
import { i18n } from "../language";
import { moveToOutbox } from "../storage";

/** A finished file in a scratch folder. */
export interface Parcel {
  /** Ends in `fileName`. */
  path: string;
  fileName: string;
  documentName: string;
  format: keyof typeof MIME;
}

/** The share sheet takes one file, so several go as a ZIP, made in the same scratch folder. */
export async function wrapUp(
  ctx: Context,
  copies: Parcel[],
  folder: string,
  job?: Job,
): Promise<Parcel> {
  if (copies.length === 1) return copies[0];
  const names = [...new Set(copies.map(({ documentName }) => documentName))];
  const name = names.length > 1 ? i18n.t("export.documents", { count: names.length }) : names[0];
  const fileName = fileNameFor(name, ".zip");
  const path = `${folder}/${fileName}`;
  await writeZip(
    ctx,
    path,
    copies.map((copy) => ({ name: copy.fileName, path: copy.path })),
    job,
  );
  return { path, fileName, documentName: name, format: "zip" };
}

export async function sendParcel(ctx: Context, { path, fileName, format }: Parcel): Promise<void> {
  const sent = await moveToOutbox(ctx, path, fileName, "");
  try {
    await ctx.device.sharing.send(sent, MIME[format]);
  } catch (error) {
    await ctx.files.remove(sent);
    throw error;
  }
}

/** Gives the names that the files got there. */
export async function saveCopies(copies: Parcel[], destination: Destination, job: Job = {}) {
  const names: string[] = [];
  for (const { path, format } of copies) {
    throwIfCancelled(job.signal);
    names.push(await destination.save(path, MIME[format]));
    job.onProgress?.({ done: names.length, total: copies.length });
  }
  return names;
}
