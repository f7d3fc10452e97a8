import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { present, withProgress } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { type SaveChoices, saveDraft } from "@/services/draft";
import type { Document } from "@/types/library";

import { SaveDialog } from "../components/save/SaveDialog";

/** Gives the way to the Save dialog, and from there through the save itself. */
export function useSaveScan(onSaved: (documents: Document[]) => void): () => void {
  const { t } = useTranslation();
  const ctx = useApp();
  const earlier = useRef<Partial<SaveChoices>>({});
  const [askAlone, saveAlone] = [useOneAtATime(), useOneAtATime()];

  const save = (choices: SaveChoices) =>
    withProgress(ctx, { title: t("common.saving"), countsPages: true }, (job) =>
      saveDraft(ctx, choices, job),
    );

  async function ask() {
    const documents = await present<Document[]>((close) => (
      <SaveDialog
        earlier={earlier.current}
        onSave={(choices) => saveAlone(() => save(choices).then((saved) => saved && close(saved)))}
        onCancel={(changes) => {
          earlier.current = changes;
          close();
        }}
      />
    ));
    if (documents) onSaved(documents);
  }

  return () => askAlone(ask);
}
