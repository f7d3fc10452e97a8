// Crop: puts the page's corners right where the finder missed them.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FlatHeader } from "@/components/FlatHeader";
import { Footer } from "@/components/Footer";
import { Screen } from "@/components/Screen";
import { useDraftPage } from "@/hooks/useDraft";
import type { Quad } from "@/types/geometry";
import type { ScreenProps } from "@/types/routes";

import { CropEditor } from "../components/crop/CropEditor";
import { CropModes, sameCrop } from "../components/crop/CropModes";
import { PageGone } from "../components/edit/PageGone";
import { PageStage } from "../components/edit/PageStage";
import { useLeaving } from "../hooks/edit/useLeaving";

export function CropScreen({ route }: ScreenProps<"Crop">) {
  const { t } = useTranslation();
  const page = useDraftPage(route.params.pageId);
  // Undefined until the user chooses, so that corners found after the screen opened still show.
  const [chosen, setChosen] = useState<Quad | null>();
  const stored = page?.recipe.corners ?? null;
  const corners = chosen === undefined ? stored : chosen;
  const { back, cancel, buttons } = useLeaving(
    page && !sameCrop(corners, stored) ? { [page.id]: { corners } } : {},
  );

  if (!page) return <PageGone title={t("crop.title")} onClose={cancel} />;
  const crop = { page, corners, onChange: setChosen };
  return (
    <Screen>
      <FlatHeader title={t("crop.title")} onBack={back} />
      <PageStage page={page}>
        {(scene, frame) => <CropEditor scene={scene} frame={frame} {...crop} />}
      </PageStage>
      <CropModes {...crop} />
      <Footer buttons={buttons} />
    </Screen>
  );
}
