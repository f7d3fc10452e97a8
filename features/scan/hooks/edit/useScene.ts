// Loads what a page is drawn from, and frees it when the page or its crop changes.
import { useEffect, useEffectEvent, useState } from "react";

import { useApp } from "@/hooks/useApp";
import { closeScene, openPreview, type Scene } from "@/services/imaging";
import type { DraftPage } from "@/types/draft";

type SceneState =
  | { status: "loading" }
  | { status: "failed"; error: unknown; retry(): void }
  | { status: "ready"; scene: Scene };

export function useScene({ photoPath, halfPath, photoSize, recipe }: DraftPage): SceneState {
  const { corners } = recipe;
  const ctx = useApp();
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<{ key: string; state: SceneState }>();
  const key = JSON.stringify([photoPath, halfPath, photoSize, corners, tries]);

  const load = useEffectEvent((signal: AbortSignal) => {
    if (!photoSize) return;
    const show = (state: SceneState) => signal.aborted || setLoaded({ key, state });
    openPreview(ctx, { photoPath, halfPath, photoSize, corners }, signal).then(
      (scene) => {
        if (signal.aborted) return closeScene(scene);
        signal.addEventListener("abort", () => closeScene(scene));
        show({ status: "ready", scene });
      },
      (error) => show({ status: "failed", error, retry: () => setTries(tries + 1) }),
    );
  });

  useEffect(() => {
    const control = new AbortController();
    load(control.signal);
    return () => {
      setLoaded(undefined);
      control.abort();
    };
  }, [key]);

  return loaded?.key === key ? loaded.state : { status: "loading" };
}
