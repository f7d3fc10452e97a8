// The browser's answers to what an app asks of its phone. Escape is the back button.
import config from "@/app.json";
import { inform } from "@/components/overlay";
import type { System } from "@/types/device";

import { listen } from "./listen";

const backListeners = new Set<() => void>();

listen("keydown", ({ key }) => key === "Escape" && [...backListeners].at(-1)?.());

export const system: System = {
  version: config.expo.version,
  appLink: config.expo.extra.appLink,
  newId: () => crypto.randomUUID(),
  languages: () => navigator.languages.map((tag) => tag.split("-")[0]),
  openSettings: () =>
    inform(
      "Site settings",
      "A phone opens its settings here. In a browser, use the icon beside the address.",
    ),
  keepAwake() {
    const wake = navigator.wakeLock.request().catch(() => null);
    return () => void wake.then((held) => held?.release());
  },
  // Skia's objects cannot leave a browser's main thread, so waiting clicks only get to go first.
  async offThread(worklet, ...values) {
    await new Promise((resume) => setTimeout(resume, 0));
    return worklet(...values);
  },
  inForeground: () => !document.hidden,
  onForegroundChange: (listener) => listen("visibilitychange", () => listener(!document.hidden)),
  onBack(listener) {
    backListeners.add(listener);
    return () => void backListeners.delete(listener);
  },
};
