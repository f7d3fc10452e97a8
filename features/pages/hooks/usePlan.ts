// The user's arrangement of a document's pages. Nothing is written until it is saved.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { attempt, toast } from "@/components/overlay";
import { addTurn } from "@/core/geometry/turns";
import { useApp } from "@/hooks/useApp";
import { useDraftPages } from "@/hooks/useDraft";
import { removePage, rotatePage } from "@/services/draft";
import { isRedrawn, type Planned } from "@/services/pages";
import type { DraftPage } from "@/types/draft";
import type { Rotation } from "@/types/geometry";
import type { Page } from "@/types/library";

/** A page that was retaken or edited is both saved and a draft. */
export interface Entry extends Planned {
  saved?: Page;
  draft?: DraftPage;
}

export function usePlan(documentId: string, pages: Page[]) {
  const { t } = useTranslation();
  const ctx = useApp();
  const saved = new Map(pages.map((page) => [page.id, page]));
  const drafts = new Map(useDraftPages(documentId).map((page) => [page.slot, page]));
  const [order, setOrder] = useState<string[]>([]);
  const [turns, setTurns] = useState<Record<string, Rotation>>({});
  const [deleted, setDeleted] = useState<string[]>([]);

  const entries = [...new Set([...order, ...saved.keys(), ...drafts.keys()])]
    .filter((id) => (saved.has(id) ? !deleted.includes(id) : drafts.has(id)))
    .map((id): Entry => {
      const draft = drafts.get(id);
      return { id, saved: saved.get(id), draft, turn: draft?.recipe.rotation ?? turns[id] ?? 0 };
    });

  const changed =
    entries.length !== pages.length ||
    entries.some(
      ({ id, turn, draft }, at) => id !== pages[at].id || turn !== 0 || (draft && isRedrawn(draft)),
    );

  async function rotate(chosen: Entry[]) {
    for (const { id, draft } of chosen) {
      if (draft) await rotatePage(ctx, draft.id);
      else setTurns((old) => ({ ...old, [id]: addTurn(old[id] ?? 0, 90) }));
    }
  }

  async function remove(chosen: Entry[]) {
    if (chosen.length === entries.length) return toast(t("pages.keepOne"));
    const added = chosen.flatMap((entry) => (entry.draft && !entry.saved ? [entry.draft] : []));
    const undos = await Promise.all(added.map(({ id }) => removePage(ctx, id)));
    setDeleted([...deleted, ...chosen.map(({ id }) => id)]);
    toast(t("pages.deleted", { count: chosen.length }), {
      label: t("common.undo"),
      onPress() {
        setDeleted(deleted);
        void attempt(() => Promise.all(undos.map((undo) => undo())));
      },
    });
  }

  return {
    entries,
    changed,
    setOrder,
    rotate: (chosen: Entry[]) => attempt(() => rotate(chosen)),
    remove: (chosen: Entry[]) => attempt(() => remove(chosen)),
  };
}
