// The browser's own question stands in for the fingerprint.
import type { Lock } from "@/types/device";

export const lock: Lock = {
  available: async () => true,
  unlock: async (prompt) => confirm(`${prompt}\n\nOK stands for a matching fingerprint.`),
  // A browser has no app switcher.
  hideFromSwitcher: async () => {},
};
