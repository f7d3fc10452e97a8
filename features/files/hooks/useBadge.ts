// How far a document's text has been read, in the word or two that fit on its row.
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useApp } from "@/hooks/useApp";
import { useTheme } from "@/hooks/useTheme";
import type { Entry } from "@/services/catalogue";
import { readingStore } from "@/services/ocr";

export interface BadgeLook {
  label: string;
  color: string;
  ground: string;
}

export function useBadge({ id, ocrState }: Entry): BadgeLook | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reading = useStore(readingStore(useApp()), (documents) => documents[id]);
  if (ocrState === "none") return null;
  const [color, ground] = {
    running: [colors.onPrimaryTint, colors.primaryTint],
    done: [colors.success, colors.successTint],
    failed: [colors.warning, colors.warningTint],
  }[ocrState];
  const counts = ocrState === "running" && reading && reading.total > 1;
  const count = counts ? ` ${reading.done + 1}/${reading.total}` : "";
  return { label: t(`files.ocr.${ocrState}`) + count, color, ground };
}
