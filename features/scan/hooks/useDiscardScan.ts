import { useTranslation } from "react-i18next";

import { attempt, confirm } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useDraftPages } from "@/hooks/useDraft";
import { discardDraft } from "@/services/draft";

/** Gives the way out of the new scan. It asks first if that would throw pages away. */
export function useDiscardScan(leave: () => void): () => void {
  const { t } = useTranslation();
  const ctx = useApp();
  const count = useDraftPages().length;
  const question = {
    title: t("scan.discardTitle"),
    text: t("scan.discardText", { count }),
    action: t("common.discard"),
    danger: true,
  };
  return () =>
    attempt(async () => {
      if (count > 0 && !(await confirm(question))) return;
      await discardDraft(ctx);
      leave();
    });
}
