// The Viewer's parts around one visit: the header, the search strip, the pages and the tools.
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { ReadingBar } from "@/components/ReadingBar";
import { SPACE, TARGET } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useBackButton } from "@/hooks/useBackButton";
import type { ScreenProps, StackRoutes } from "@/types/routes";

import { ErrorCard } from "./ErrorCard";
import { useBookmark } from "../hooks/useBookmark";
import { VisitContext } from "../hooks/useVisit";
import { type Opened, setMode, startVisit } from "../store/visit";
import { PageArea } from "./pages/PageArea";
import { SearchStrip } from "./search/SearchStrip";
import { Toolbar } from "./tools/Toolbar";
import { ViewerHeader } from "./ViewerHeader";
import { useKeyboardShown } from "../hooks/useKeyboardShown";
import { PagePill } from "./pages/PagePill";

interface Props {
  opened: Opened;
  params: StackRoutes["Viewer"];
}

export function OpenDocument({ opened, params }: Props) {
  const ctx = useApp();
  const navigation = useNavigation<ScreenProps<"Viewer">["navigation"]>();
  const [visit] = useState(() => startVisit(ctx, opened, params));
  const mode = useStore(visit.state, (state) => state.mode);
  const broken = useStore(visit.state, (state) => state.broken);
  const marking = mode !== null && mode !== "search";
  // On a small phone, the keyboard and all the bars together would hide the page.
  const typing = useKeyboardShown() && mode === "search";

  useBookmark(visit);
  useBackButton(useIsFocused() && mode !== null && !broken, () => setMode(visit, null));
  // On iOS a stroke to the right would otherwise leave the screen.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !marking, fullScreenGestureEnabled: false }),
    [navigation, marking],
  );

  if (broken) return <ErrorCard documentId={params.documentId} reason={broken} />;
  return (
    <VisitContext value={visit}>
      <ViewerHeader marking={marking} />
      {mode === "search" && <SearchStrip firstQuery={params.query} />}
      <PageArea>
        {!typing && <PagePill />}
        {!typing && !marking && (
          <ReadingBar documentId={params.documentId} bottom={TARGET + SPACE.md} />
        )}
      </PageArea>
      {!typing && <Toolbar />}
    </VisitContext>
  );
}
