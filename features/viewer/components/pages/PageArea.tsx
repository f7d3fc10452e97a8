// The pages, in the phone's reader or in the app's own list above it, and what floats over them.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { askForPage } from "@/components/dialogs";
import { ReadingBar } from "@/components/ReadingBar";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { Desk, ZoomPill } from "@/components/zoom";
import { FIXED, SPACE, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { PageList } from "./PageList";
import { PhoneReader } from "./PhoneReader";
import { useVisit, useVisitState } from "../../hooks/useVisit";
import { goTo } from "../../store/visit";

function PagePill() {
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

export function PageArea({ marking }: { marking: boolean }) {
  const { colors } = useTheme();
  const { document } = useVisit();
  const listed = useVisitState("listed");
  const [beganInReader] = useState(!listed);
  return (
    <View style={{ flex: 1, backgroundColor: colors.desk }}>
      {beganInReader && <PhoneReader covered={listed} />}
      {listed && (
        <View style={StyleSheet.absoluteFill}>
          <Desk>{(frame) => <PageList key={frame.width} frame={frame} />}</Desk>
        </View>
      )}
      <PagePill />
      {!marking && <ReadingBar documentId={document.id} bottom={TARGET + SPACE.md} />}
    </View>
  );
}
