// The screens in which a scanned page is mended.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { DraftPage } from "@/types/draft";

import type { MenuItem } from "../overlay";

export function usePageActions() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  /** `open` gives the id of the draft page to work on. */
  return (
    { slot, documentId }: Pick<DraftPage, "slot" | "documentId">,
    open: () => Promise<string>,
  ): Record<"edit" | "crop" | "retake", MenuItem> => ({
    edit: {
      label: t("edit.title"),
      icon: "auto-fix",
      onPress: async () => navigate("SmartEdit", { pageId: await open() }),
    },
    crop: {
      label: t("crop.title"),
      icon: "crop",
      onPress: async () => navigate("Crop", { pageId: await open() }),
    },
    retake: {
      label: t("pages.retake"),
      icon: "camera-retake-outline",
      onPress: () => navigate("Retake", { pageId: slot, documentId: documentId ?? undefined }),
    },
  });
}
