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

/** Android can rebuild the screens while the services and their jobs live on, so they start once. */
const starts = new WeakMap<Device, ReturnType<typeof startBehindGate>>();

function startOnce(device: Device) {
  const starting = starts.get(device) ?? startBehindGate(device, startUp);
  starts.set(device, starting);
  starting.catch(() => starts.delete(device));
  return starting;
}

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
    Promise.all([startOnce(device), fonts]).then(
      ([started]) => settle({ phase: "running", ...started }),
      (error) => settle({ phase: "failed", error, retry: () => setStart({ phase: "starting" }) }),
    );
  }, [start.phase, device]);

  return start;
}
