// A saved document's pages in Review's grid, with selection for what works on several.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FlatHeader } from "@/components/FlatHeader";
import { Footer } from "@/components/Footer";
import { IconButton } from "@/components/IconButton";
import { PageGrid, type Tile, useDraftTile, useSheetLabels } from "@/components/pageGrid";
import { MAX_PDF_PAGES } from "@/constants/limits";
import type { Document, Page } from "@/types/library";

import { SelectionBar } from "./SelectionBar";
import { type Entry, usePlan } from "../hooks/usePlan";
import { usePlanJobs } from "../hooks/usePlanJobs";
import { useSavedTile } from "../hooks/useSavedTile";

export function Arranger({ document, pages }: { document: Document; pages: Page[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, changed, setOrder, rotate, remove } = usePlan(document.id, pages);
  const { save, extract } = usePlanJobs(document, changed);
  const describeDraft = useDraftTile();
  const describeSaved = useSavedTile(document);
  const { labelAt, count } = useSheetLabels(entries.map(({ draft }) => draft ?? {}));
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const selected = entries.filter(({ id }) => ticked[id]);
  const none = selected.length === 0;

  const tileOf = (entry: Entry, at: number): Tile => ({
    ...(entry.draft ? describeDraft(entry.draft) : describeSaved(entry)),
    id: entry.id,
    label: labelAt(at),
    selected: ticked[entry.id] ?? false,
    onPress: () => setTicked((old) => ({ ...old, [entry.id]: !old[entry.id] })),
    onRotate: () => rotate([entry]),
    onDelete: () => remove([entry]),
  });

  return (
    <>
      <FlatHeader
        title={none ? t("pages.title") : t("pages.selected", { total: selected.length })}
        subtitle={`${count} • ${document.name}`}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon={none ? "select-all" : "select-off"}
            label={t(none ? "common.selectAll" : "pages.selectNone")}
            onPress={() => setTicked(Object.fromEntries(entries.map(({ id }) => [id, none])))}
          />
        }
      />
      <SelectionBar
        disabled={none}
        onExtract={() => extract(selected)}
        onRotate={() => rotate(selected)}
        onDelete={() => remove(selected)}
      />
      <PageGrid hint={t("pages.selectHint")} pages={entries} describe={tileOf} onOrder={setOrder} />
      <Footer
        buttons={[
          {
            label: t("pages.add"),
            disabled: entries.length >= MAX_PDF_PAGES,
            onPress: () => navigation.navigate("AddPages", { documentId: document.id }),
          },
          {
            label: t(document.source === "import" ? "pages.saveCopy" : "common.save"),
            disabled: !changed,
            onPress: () => save(entries),
          },
        ]}
      />
    </>
  );
}
