// One run of the app on a device that goes wrong at its nth write, or its nth engine call.
import { setTimeout as sleep } from "node:timers/promises";

export const FAULTS = ["a failed write", "a kill", "a full disk", "a dying engine"];

const NEVER = new Promise(() => {});
const CHANGES_DATABASE = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;
const FILE_WRITES = ["write", "append", "copy", "move", "bringIn", "remove", "redraw"];

export function faultyRun(device, replay, fault = null, nth = Infinity) {
  const state = { armed: false, points: 0, over: false, running: 0, calls: 0 };
  let onKill, engineEvents;
  const killed = new Promise((resolve) => (onKill = resolve));
  const strikes = () => state.armed && ++state.points === nth;

  async function track(work) {
    state.calls++;
    state.running++;
    const [outcome] = await Promise.allSettled([work()]);
    state.running--;
    if (state.over) return NEVER;
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  }

  async function write(name, run, values) {
    const struck = fault !== "a dying engine" && strikes();
    const full = fault === "a full disk" && state.points >= nth && name !== "remove";
    if (!struck && !full) return run(...values);
    // A write that fails has usually stored a part.
    if (values[1] instanceof Uint8Array)
      await run(values[0], values[1].subarray(0, values[1].length >> 1));
    if (fault === "a kill") onKill((state.over = true));
    throw new Error(fault === "a full disk" ? "ENOSPC: No space left on device" : "EIO");
  }

  const guard = (methods, writes) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, run]) => [
        name,
        (...values) =>
          state.over
            ? NEVER
            : track(() => (writes(name, values) ? write(name, run, values) : run(...values))),
      ]),
    );
  const guardFiles = (methods) => guard(methods, (name) => FILE_WRITES.includes(name));

  async function startEngine(events) {
    engineEvents = events;
    async function send(text) {
      if (state.over || !text.startsWith("{")) return;
      if (fault === "a dying engine" && strikes()) return events.onDeath();
      (await track(() => replay(text))).forEach(events.onMessage);
    }
    if (state.over) throw new Error("The run is over");
    return { send, stop() {} };
  }

  /** Waits until the app has stopped touching the device. */
  async function settle() {
    for (let seen = -1; state.running > 0 || seen !== state.calls; await sleep(2))
      seen = state.calls;
  }

  return {
    device: {
      ...device,
      openDatabase: async () =>
        guard(await device.openDatabase(), (_, [statement]) => CHANGES_DATABASE.test(statement)),
      files: { ...guardFiles(device.files), uri: device.files.uri },
      images: guardFiles(device.images),
      engine: { start: startEngine },
    },
    killed,
    settle,
    arm: () => void (state.armed = true),
    wasStruck: () => state.points >= nth,
    async end() {
      state.over = true;
      await settle();
      engineEvents?.onDeath();
    },
  };
}
