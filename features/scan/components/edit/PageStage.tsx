// The middle of an editing screen: the page, or why it is not there yet.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Desk } from "@/components/zoom";
import { FIXED } from "@/constants/theme";
import type { Scene } from "@/services/imaging";
import { sayError } from "@/services/language";
import type { DraftPage } from "@/types/draft";
import type { Size } from "@/types/geometry";

import { useScene } from "../../hooks/edit/useScene";

interface Props {
  page: DraftPage;
  children(scene: Scene, frame: Size): ReactNode;
}

export function PageStage({ page, children }: Props) {
  const { t } = useTranslation();
  const state = useScene(page);

  if (state.status === "failed") {
    return (
      <Notice
        failed
        icon="image-broken-variant"
        title={t("errors.cannotShow")}
        text={sayError(state.error)}
        buttons={[{ label: t("common.retry"), kind: "outline", onPress: state.retry }]}
      />
    );
  }
  return (
    <Desk>
      {(frame) =>
        state.status === "ready" ? children(state.scene, frame) : <Spinner color={FIXED.white} />
      }
    </Desk>
  );
}
