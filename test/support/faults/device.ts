// One run of the app on a device that goes wrong at its nth write, or its nth engine call.
import { createRun } from "../run";

export const FAULTS = ["a failed write", "a kill", "a full disk", "a dying engine"];

const CHANGES_DATABASE = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;
const FILE_WRITES = ["write", "append", "copy", "move", "bringIn", "remove", "redraw"];

export function faultyRun(device, replay, fault = null, nth = Infinity) {
  const state = { armed: false, points: 0 };
  let onKill;
  const killed = new Promise((resolve) => (onKill = resolve));
  const strikes = () => state.armed && ++state.points === nth;

  async function intercept(name, call, values) {
    if (!FILE_WRITES.includes(name) && !CHANGES_DATABASE.test(values[0])) return call(...values);
    const struck = fault !== "a dying engine" && strikes();
    const full = fault === "a full disk" && state.points >= nth && name !== "remove";
    if (!struck && !full) return call(...values);
    // A write that fails has usually stored a part.
    if (values[1] instanceof Uint8Array)
      await call(values[0], values[1].subarray(0, values[1].length >> 1));
    if (fault === "a kill") onKill(run.cutOff());
    throw new Error(fault === "a full disk" ? "ENOSPC: No space left on device" : "EIO");
  }

  const startEngine = async ({ onMessage, onDeath }) => ({
    async send(text) {
      if (!text.startsWith("{")) return;
      if (fault === "a dying engine" && strikes()) return onDeath();
      (await run.track(() => replay(text))).forEach(onMessage);
    },
    stop() {},
  });

  const run = createRun({ ...device, engine: { start: startEngine } }, intercept);
  return {
    ...run,
    killed,
    arm: () => void (state.armed = true),
    wasStruck: () => state.points >= nth,
  };
}
