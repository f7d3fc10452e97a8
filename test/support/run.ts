// One run of the app on a device. Once it is over, as when the phone has killed the app, its work
// neither reaches the storage nor hears from it, so the next run has the device to itself.
import { setTimeout as sleep } from "node:timers/promises";

const NEVER = new Promise(() => {});

/** Each call to the storage goes through `intercept`, which is to make it. */
export function createRun(device, intercept = (_name, call, values) => call(...values)) {
  const state = { over: false, running: 0, calls: 0 };
  let engineEvents;

  async function track(work) {
    if (state.over) return NEVER;
    state.calls++;
    state.running++;
    const [outcome] = await Promise.allSettled([work()]);
    state.running--;
    if (state.over) return NEVER;
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  }

  const guard = (methods) =>
    Object.fromEntries(
      Object.keys(methods).map((name) => [
        name,
        (...values) => track(() => intercept(name, methods[name], values)),
      ]),
    );

  async function startEngine(events) {
    if (state.over) throw new Error("The run is over");
    engineEvents = events;
    return device.engine.start(events);
  }

  /** Waits until the app has stopped touching the device. */
  async function settle() {
    for (let seen = -1; state.running > 0 || seen !== state.calls; await sleep(2))
      seen = state.calls;
  }

  const cutOff = () => void (state.over = true);

  return {
    device: {
      ...device,
      openDatabase: async () => guard(await device.openDatabase()),
      files: { ...guard(device.files), uri: device.files.uri },
      images: guard(device.images),
      engine: { ...device.engine, start: startEngine },
    },
    track,
    settle,
    cutOff,
    async end() {
      cutOff();
      await settle();
      engineEvents?.onDeath();
    },
  };
}
