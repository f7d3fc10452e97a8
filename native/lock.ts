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

const FULL_BLUR = 1;

export const lock: Lock = {
  // The level counts a passcode, which isEnrolledAsync does not.
  available: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  unlock: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
  hideFromSwitcher(hidden) {
    // Android has one flag for the switcher and for screenshots.
    if (Platform.OS === "android") {
      return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};
