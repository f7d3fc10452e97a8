// Decides when the app is locked, and holds back files from other apps until it is open.
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Device, Sharing } from "@/types/device";
import type { OutsideFile } from "@/types/files";

import type { Context } from "../context";
import { getSettings, settingsStore } from "../settings";
import { watchErrands } from "./errands";

interface GateState {
  locked: boolean;
  /** Counts the user's returns to the locked app; each deserves one prompt. */
  arrivals: number;
}

export type Gate = StoreApi<GateState>;

/** A picker left open for longer than this was probably walked away from. */
const LONGEST_ERRAND_MS = 5 * 60_000;

function holdWhileLocked(sharing: Sharing, gate: Gate): Sharing {
  return {
    ...sharing,
    onReceive(listener) {
      const held: OutsideFile[] = [];
      const release = () => !gate.getState().locked && held.length > 0 && listener(held.splice(0));
      const stops = [
        gate.subscribe(release),
        sharing.onReceive((files) => {
          held.push(...files);
          release();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

function lockOnLeaving(ctx: Context, gate: Gate, onErrand: () => boolean): void {
  let errandSince: number | null = null;
  ctx.device.system.onForegroundChange((inForeground) => {
    if (!inForeground) errandSince = onErrand() ? Date.now() : null;
    const excused = errandSince !== null && Math.abs(Date.now() - errandSince) < LONGEST_ERRAND_MS;
    if (excused || !getSettings(ctx).appLock) return;
    gate.setState(({ arrivals }) => ({ locked: true, arrivals: arrivals + Number(inForeground) }));
  });
}

function hideWhileSet(ctx: Context): void {
  const follow = () => void ctx.device.lock.hideFromSwitcher(getSettings(ctx).appLock);
  if (getSettings(ctx).appLock) follow();
  settingsStore(ctx).subscribe((now, before) => now.appLock !== before.appLock && follow());
}

/** Starts the app on a device whose comings and goings the gate can see. */
export async function startBehindGate(
  bare: Device,
  start: (device: Device) => Promise<Context>,
): Promise<{ ctx: Context; gate: Gate }> {
  const gate = createStore<GateState>(() => ({ locked: true, arrivals: 0 }));
  const { device, onErrand } = watchErrands(bare);
  const ctx = await start({ ...device, sharing: holdWhileLocked(device.sharing, gate) });
  gate.setState({ locked: getSettings(ctx).appLock });
  lockOnLeaving(ctx, gate, onErrand);
  hideWhileSet(ctx);
  return { ctx, gate };
}
