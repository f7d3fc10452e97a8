// The platform's own PDF view. It stays mounted under the page list, since taking it away while
// it draws can crash Android.
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, View } from "react-native";

import type { ReaderHandle } from "@/types/device";

import { useVisit, useVisitState } from "../../hooks/useVisit";
import type { VisitState } from "../../store/visit";

export function PhoneReader({ covered }: { covered: boolean }) {
  const { ctx, document, state } = useVisit();
  const { Reader } = ctx.device;
  const reader = useRef<ReaderHandle>(null);
  const [startPage] = useState(state.getState().page);
  const request = useVisitState("request");

  useEffect(() => {
    if (covered || !request || "zoom" in request) return;
    reader.current?.goTo(request.page);
    state.setState({ request: null });
  }, [covered, request, state]);

  // Only the page list gives a screen reader the text of each page.
  useEffect(() => {
    const hear = (speaking: boolean) => speaking && state.setState({ listed: true });
    void AccessibilityInfo.isScreenReaderEnabled().then(hear);
    const listening = AccessibilityInfo.addEventListener("screenReaderChanged", hear);
    return () => listening.remove();
  }, [state]);

  function report(news: Partial<VisitState>) {
    if (!state.getState().listed) state.setState(news);
  }

  return (
    <View
      aria-hidden={covered}
      collapsable={false}
      style={{ flex: 1, pointerEvents: covered ? "none" : "auto" }}
    >
      {Reader && (
        <Reader
          ref={reader}
          path={document.filePath}
          startPage={startPage}
          onPage={(page) => report({ page })}
          onScale={(zoom) => report({ zoom })}
          // The engine may still read the file, and says what is wrong with it if not.
          onError={() => report({ listed: true })}
        />
      )}
    </View>
  );
}
