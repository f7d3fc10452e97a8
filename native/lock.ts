// The phone's own fingerprint, face or passcode, and its app switcher.
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { Lock } from "@/types/device";

import { system } from "./system";

const FULL_BLUR = 1;

let stopRenewing: (() => void) | undefined;

/** Android has one flag for the switcher and for screenshots, and a rebuilt window has lost it. */
function setSecureFlag(set: boolean): Promise<void> {
  stopRenewing?.();
  if (!set) return allowScreenCaptureAsync();
  stopRenewing = system.onForegroundChange((inForeground) => {
    // The library sets the flag once for each key, and keeps it while any key is held.
    if (inForeground)
      void preventScreenCaptureAsync("again").then(() => allowScreenCaptureAsync("again"));
  });
  return preventScreenCaptureAsync();
}

export const lock: Lock = {
  // The level counts a passcode, which isEnrolledAsync does not.
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
  hideFromSwitcher(hidden) {
    if (Platform.OS === "android") return setSecureFlag(hidden);
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};
