// The middle of Smart Edit: the page, or why it is not there yet.
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Desk } from "@/components/zoom";
import { FIXED } from "@/constants/theme";
import { sayError } from "@/services/language";
import type { DraftPage } from "@/types/draft";

import { Easel, type EaselProps } from "./Easel";
import { useScene } from "../../hooks/edit/useScene";

export function PageStage({ page, ...easel }: EaselProps & { page: DraftPage }) {
  const { t } = useTranslation();
  const state = useScene(page);

  if (state.status === "failed") {
    return (
      <Notice
        failed
        icon="image-broken-variant"
        title={t("edit.cannotShow")}
        text={sayError(state.error)}
        buttons={[{ label: t("common.retry"), kind: "outline", onPress: state.retry }]}
      />
    );
  }
  return (
    <Desk>
      {(frame) =>
        state.status === "ready" ? (
          <Easel key={easel.recipe.rotation} scene={state.scene} frame={frame} {...easel} />
        ) : (
          <Spinner color={FIXED.white} />
        )
      }
    </Desk>
  );
}
