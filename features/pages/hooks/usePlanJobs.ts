// The ways in which an arrangement ends: saved, extracted from, or thrown away after a question.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { askToDiscard } from "@/components/dialogs";
import { attempt, confirm, toast, withProgress } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { discardDraft } from "@/services/draft";
import { say } from "@/services/language";
import { extractPages, type Planned, rearrangeDocument, warningsFor } from "@/services/pages";
import type { Document } from "@/types/library";
import type { ScreenProps } from "@/types/routes";

export function usePlanJobs(document: Document, changed: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"ManagePages">["navigation"]>();
  const ctx = useApp();
  const alone = useOneAtATime();
  const saved = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void (async () => {
      if (changed && !(await askToDiscard(t("pages.discardText")))) return;
      navigation.dispatch(data.action);
      await attempt(() => discardDraft(ctx, document.id));
    })();
  });

  async function run(job: typeof extractPages, plan: Planned[]) {
    const warnings = (await attempt(() => warningsFor(ctx, document, plan))) ?? [];
    const text = warnings.map(say).join("\n");
    if (text && !(await confirm({ title: t("pages.goOn"), text, action: t("common.save") })))
      return;
    return withProgress(ctx, { title: t("common.saving"), countsPages: true }, (progress) =>
      job(ctx, document.id, plan, progress),
    );
  }

  async function save(plan: Planned[]) {
    const result = await run(rearrangeDocument, plan);
    if (!result) return;
    saved.current = true;
    // A Viewer further down the stack still shows the old file.
    navigation.popTo("Tabs", { screen: "Files" });
    navigation.navigate("Viewer", { documentId: result.id });
    if (result.id !== document.id) toast(t("pages.savedCopy", { name: result.name }));
  }

  async function extract(plan: Planned[]) {
    const result = await run(extractPages, plan);
    if (!result) return;
    toast(t("pages.savedCopy", { name: result.name }), {
      label: t("common.open"),
      onPress: () => navigation.push("Viewer", { documentId: result.id }),
    });
  }

  return {
    save: (plan: Planned[]) => alone(() => save(plan)),
    extract: (plan: Planned[]) => alone(() => extract(plan)),
  };
}
