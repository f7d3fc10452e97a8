// The ways in which text leaves the app: by the clipboard, and as a .txt file.
import { setStringAsync } from "expo-clipboard";

import { handOver, outletsFor } from "@/components/export";
import { attempt, confirm, showMenu, toast, withProgress } from "@/components/overlay";
import { Refusal } from "@/core/jobs";
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { withScratch } from "@/services/storage";
import { plainDocument, writeTextFile } from "@/services/text";

import type { DocumentText } from "../hooks/useDocumentText";

/** Android passes a clip through a buffer of 1 MB, and a Devanagari letter takes three bytes. */
const MAX_CLIP_LENGTH = 200_000;

export function copyText(text: string): Promise<void> {
  return attempt(async () => {
    if (text.length > MAX_CLIP_LENGTH) throw new Refusal("text.tooLongToCopy");
    if (!(await setStringAsync(text))) throw new Refusal("errors.unexpected");
    toast(i18n.t("text.copied"));
  });
}

/** Gives undefined if the user backs out, or after saying why there is nothing to take. */
async function gather(ctx: Context, { document, unread }: DocumentText) {
  const partly = {
    title: i18n.t("text.unreadCount", { count: unread }),
    text: i18n.t("text.leftOut"),
    action: i18n.t("text.goAhead"),
  };
  if (unread > 0 && !(await confirm(partly))) return undefined;
  return withProgress(ctx, { title: i18n.t("text.gathering"), countsPages: true }, async (job) => {
    const text = await plainDocument(ctx.db, document.id, job);
    if (text === "") throw new Refusal("text.empty");
    return text;
  });
}

export async function copyDocument(ctx: Context, source: DocumentText): Promise<void> {
  const text = await gather(ctx, source);
  if (text) await copyText(text);
}

const ICONS = {
  share: "share-variant-outline",
  folder: "folder-outline",
  downloads: "download-outline",
} as const;

export async function exportDocumentText(ctx: Context, source: DocumentText): Promise<void> {
  const text = await gather(ctx, source);
  if (!text) return;
  await showMenu(
    i18n.t("text.export"),
    [...outletsFor(ctx, "share"), ...outletsFor(ctx, "export")].map(({ outlet, label }) => ({
      label,
      icon: ICONS[outlet],
      onPress: () =>
        withScratch(ctx, async (folder) => {
          const file = await writeTextFile(ctx, folder, source.document.name, text);
          return handOver(ctx, outlet, [file], folder);
        }),
    })),
  );
}
