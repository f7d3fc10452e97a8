// Floats over the pages: the zoom buttons, and the page number, which asks for another.
import { useTranslation } from "react-i18next";

import { askForPage } from "@/components/dialogs";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { ZoomPill } from "@/components/zoom";
import { FIXED } from "@/constants/theme";

import { useVisit, useVisitState } from "../../hooks/useVisit";
import { goTo } from "../../store/visit";

export function PagePill() {
  const { t } = useTranslation();
  const visit = useVisit();
  const page = useVisitState("page") + 1;
  // The phone's reader cannot be told to zoom without loading the file again.
  const zoomTo = (zoom: number) => visit.state.setState({ request: { zoom }, listed: true });
  const title = t("viewer.goToPage");
  const total = visit.pages.length;

  async function ask() {
    const asked = await askForPage({ title, action: t("viewer.go"), total });
    if (asked !== undefined) goTo(visit, { page: asked });
  }

  return (
    <ZoomPill scale={useVisitState("zoom")} onScale={zoomTo}>
      <Touchable aria-label={title} onPress={ask}>
        <Text size={14} weight="semibold" color={FIXED.white} centred>
          {`${page} / ${total}`}
        </Text>
      </Touchable>
    </ZoomPill>
  );
}
