// How a draft page shows in the strip and the grid, and what can be done about it.
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { addTurn } from "@/core/geometry/turns";
import { useApp } from "@/hooks/useApp";
import { draftStore, retryPages } from "@/services/draft";
import { say } from "@/services/language";
import type { DraftPage } from "@/types/draft";

import { StoredImage } from "../StoredImage";
import type { Tile } from "./PageTile";
import { usePageActions } from "./usePageActions";

export function useDraftTile(): (page: DraftPage) => Pick<Tile, "picture" | "flag" | "menu"> {
  const { t } = useTranslation();
  const actionsFor = usePageActions();
  const ctx = useApp();
  const problems = useStore(draftStore(ctx), (draft) => draft.problems);
  useEffect(() => retryPages(ctx), [ctx]);

  return ({ id, slot, documentId, kind, recipe, chosen, blurred, steps, drawing }) => {
    const { edit, crop, retake } = actionsFor({ slot, documentId }, async () => id);
    const problem = problems[id];

    function flagOf(): Tile["flag"] {
      if (problem?.key === "errors.unreadablePicture")
        return { text: say(problem), remedy: retake };
      if (problem) {
        const onPress = () => retryPages(ctx);
        return {
          text: say(problem),
          remedy: { label: t("common.retry"), icon: "refresh", onPress },
        };
      }
      if (blurred) return { text: t("pages.blurred"), remedy: retake };
      const unsure = !recipe.corners && !steps.includes("crop") && !chosen.includes("corners");
      return unsure && kind !== "saved" ? { text: t("pages.uncropped"), remedy: crop } : undefined;
    }

    return {
      picture: {
        image: drawing && (
          <StoredImage path={drawing.previewPath} style={StyleSheet.absoluteFill} />
        ),
        turn: addTurn(recipe.rotation, -(drawing?.recipe.rotation ?? 0)),
        busy: !problem && steps.some((step) => step !== "encode"),
      },
      flag: flagOf(),
      menu: [edit, crop, retake],
    };
  };
}
