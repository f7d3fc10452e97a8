// Asks in which languages to read again, and warns where that would replace a correction.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LanguageChips } from "@/components/LanguageChips";
import { attempt, Dialog, present } from "@/components/overlay";
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { languagesOf, readDocument, readPageAgain } from "@/services/ocr";
import type { Document, Language, Page } from "@/types/library";

interface Question {
  title: string;
  text: string;
  replaces?: boolean;
  usual: Language[];
}

interface Props extends Question {
  onClose(languages?: Language[]): void;
}

function ReadDialog({ title, text, replaces, usual, onClose }: Props) {
  const { t } = useTranslation();
  const [languages, setLanguages] = useState(usual);
  return (
    <Dialog
      title={title}
      text={text}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), onPress: onClose },
        {
          label: t(replaces ? "text.replace" : "text.run"),
          kind: replaces ? "danger" : "primary",
          onPress: () => onClose(languages),
        },
      ]}
    >
      <LanguageChips label={t("text.languages")} chosen={languages} onChange={setLanguages} />
    </Dialog>
  );
}

const ask = (question: Question) =>
  present<Language[]>((close) => <ReadDialog {...question} onClose={close} />);

export async function offerToReadAll(ctx: Context, document: Document): Promise<void> {
  const languages = await ask({
    title: i18n.t("text.runAgain"),
    text: i18n.t("text.runAgainHint"),
    usual: languagesOf(ctx, document),
  });
  if (languages) await attempt(() => readDocument(ctx, document.id, languages));
}

export async function offerToReadPage(
  ctx: Context,
  document: Document,
  page: Page,
  corrected: boolean,
): Promise<void> {
  const languages = await ask({
    title: i18n.t("text.readPageAgain", { page: page.index + 1 }),
    text: i18n.t(corrected ? "text.replacesCorrection" : "text.runHint"),
    replaces: corrected,
    usual: languagesOf(ctx, document),
  });
  if (languages) await attempt(() => readPageAgain(ctx, page, languages));
}
