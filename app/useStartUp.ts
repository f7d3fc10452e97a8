// Start-up as a union of states.
import { loadAsync } from "expo-font";
import { useEffect, useEffectEvent, useState } from "react";

import { FONTS } from "@/components/fonts";
import { ICON_FONT } from "@/components/Icon";
import type { Context } from "@/services/context";
import { type Gate, startBehindGate } from "@/services/lock";
import { startUp } from "@/services/startup";
import type { Device } from "@/types/device";

type Start =
  | { phase: "starting" }
  | { phase: "running"; ctx: Context; gate: Gate }
  | { phase: "failed"; error: unknown; retry(): void };

export function useStartUp(device: Device, onSettled?: (ctx: Context | null) => void): Start {
  const [start, setStart] = useState<Start>({ phase: "starting" });

  const settle = useEffectEvent((outcome: Start) => {
    setStart(outcome);
    onSettled?.(outcome.phase === "running" ? outcome.ctx : null);
  });

  useEffect(() => {
    if (start.phase !== "starting") return;
    // A font that fails to load gives way to the system's, and must not stop the app.
    const fonts = loadAsync({ ...FONTS, ...ICON_FONT }).catch(() => {});
    Promise.all([startBehindGate(device, startUp), fonts]).then(
      ([started]) => settle({ phase: "running", ...started }),
      (error) => settle({ phase: "failed", error, retry: () => setStart({ phase: "starting" }) }),
    );
  }, [start.phase, device]);

  return start;
}
