// Smart Edit: filters, the eraser and the colour brush, on one page after another.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { FlatHeader } from "@/components/FlatHeader";
import { Footer } from "@/components/Footer";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { useDraftPage, useDraftPages } from "@/hooks/useDraft";
import type { ScreenProps } from "@/types/routes";

import { BrushOptions } from "../components/edit/BrushOptions";
import { Easel } from "../components/edit/Easel";
import { FilterOptions } from "../components/edit/FilterOptions";
import { PageGone } from "../components/edit/PageGone";
import { Pager } from "../components/edit/Pager";
import { PageStage } from "../components/edit/PageStage";
import { ToolPanel } from "../components/edit/ToolPanel";
import { useLeaving } from "../hooks/edit/useLeaving";
import { createHistory, withTrial } from "../store/edit/history";
import { FIRST_TOOLS, type Tools } from "../store/edit/tools";

export function SmartEditScreen({ navigation, route }: ScreenProps<"SmartEdit">) {
  const { t } = useTranslation();
  const [history] = useState(() => createHistory(route.params.pageId));
  const now = useStore(history);
  const { pageId, past, future, turnTo, tryOut, change, undo, redo } = now;
  const edits = withTrial(now);
  const [tools, setTools] = useState(FIRST_TOOLS);
  const adjust = (changes: Partial<Tools>) => setTools((old) => ({ ...old, ...changes }));
  const { back, cancel, buttons } = useLeaving(edits);
  const page = useDraftPage(pageId);
  const pageIds = useDraftPages(page?.documentId).map(({ id }) => id);

  if (!page) return <PageGone title={t("edit.title")} onClose={cancel} />;

  const index = pageIds.indexOf(pageId);
  const recipe = { ...page.recipe, ...edits[pageId] };
  return (
    <Screen>
      <FlatHeader
        title={t("edit.title")}
        subtitle={t("common.pageOf", { page: index + 1, total: pageIds.length })}
        onBack={back}
        actions={
          <>
            <IconButton
              icon="undo"
              label={t("common.undo")}
              disabled={past.length === 0}
              onPress={undo}
            />
            <IconButton
              icon="redo"
              label={t("common.redo")}
              disabled={future.length === 0}
              onPress={redo}
            />
            <IconButton
              icon="crop"
              label={t("crop.title")}
              onPress={() => navigation.navigate("Crop", { pageId })}
            />
          </>
        }
      />
      <Pager pageIds={pageIds} index={index} onTurn={turnTo}>
        <PageStage page={page}>
          {(scene, frame) => (
            <Easel
              key={recipe.rotation}
              scene={scene}
              frame={frame}
              recipe={recipe}
              tools={tools}
              onStrokes={(strokes) => change({ strokes })}
              onColour={(color) => adjust({ color, tool: "brush" })}
            />
          )}
        </PageStage>
      </Pager>
      <ToolPanel tool={tools.tool} onTool={(tool) => adjust({ tool })}>
        {tools.tool === "filter" ? (
          <FilterOptions recipe={recipe} pageIds={pageIds} change={change} tryOut={tryOut} />
        ) : (
          <BrushOptions tools={tools} onChange={adjust} />
        )}
      </ToolPanel>
      <Footer buttons={buttons} />
    </Screen>
  );
}
