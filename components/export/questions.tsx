// What the user is asked before a copy is made.
import type { Context } from "@/services/context";
import { breaksSignature, type CopyOptions, gainsText } from "@/services/export";
import { i18n } from "@/services/language";
import { whenRead } from "@/services/ocr";
import type { Document } from "@/types/library";

import { confirm, Dialog, present, withProgress } from "../overlay";

export interface Errand {
  purpose: "share" | "export";
  documents: Document[];
}

type Test = typeof gainsText;

async function thoseThat(test: Test, ctx: Context, { documents }: Errand, options: CopyOptions) {
  const found = [];
  for (const document of documents) if (await test(ctx, document.id, options)) found.push(document);
  return found;
}

/** Each of these tells whether to go on. */
export async function warnOfSignature(ctx: Context, errand: Errand, options: CopyOptions) {
  const names = (await thoseThat(breaksSignature, ctx, errand, options)).map(({ name }) => name);
  if (names.length === 0) return true;
  return confirm({
    title: i18n.t("export.signedTitle"),
    text: i18n.t("export.signed", { name: names.join("”, “") }),
    action: i18n.t("export.goOn"),
  });
}

export async function offerToWait(ctx: Context, errand: Errand, options: CopyOptions) {
  const unread = await thoseThat(gainsText, ctx, errand, options);
  if (unread.length === 0) return true;
  const title = i18n.t("export.readingTitle");
  const now = i18n.t(errand.purpose === "share" ? "export.sendNow" : "export.saveNow");
  const answer = await present<"now" | "wait">((close) => (
    <Dialog
      title={title}
      text={i18n.t("export.reading")}
      onClose={close}
      buttons={[
        { label: now, onPress: () => close("now") },
        { label: i18n.t("export.wait"), onPress: () => close("wait") },
      ]}
    />
  ));
  if (answer !== "wait") return answer === "now";
  const waited = await withProgress(ctx, { title, countsPages: true }, async (job) => {
    for (const { id } of unread) await whenRead(ctx, id, job);
    return true;
  });
  return waited ?? false;
}
