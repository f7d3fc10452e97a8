// What the app asks of the phone itself.
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { getLocales } from "expo-localization";
import { AppState, BackHandler, Platform } from "react-native";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type { System } from "@/types/device";

const config = Constants.expoConfig;

/** iOS is only "inactive" behind its own prompts, and the app goes on running. */
const inForeground = () => AppState.currentState !== "background";

let runtime: WorkletRuntime | undefined;

export const system: System = {
  version: config?.version ?? "",
  appLink: config?.extra?.appLink,
  newId: randomUUID,
  languages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  async openSettings(page) {
    if (page === "app" || Platform.OS === "ios") return openSettings();
    await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: { "android.provider.extra.APP_PACKAGE": config?.android?.package },
    });
  },
  keepAwake() {
    const tag = randomUUID();
    // Android refuses both while the app has no window, and then no screen is to be kept on.
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },
  offThread(worklet, ...values) {
    runtime ??= createWorkletRuntime({ name: "drawing" });
    return runOnRuntimeAsync(runtime, worklet, ...values);
  },
  inForeground,
  onForegroundChange(listener) {
    let was = inForeground();
    const watching = AppState.addEventListener("change", (state) => {
      if (state === "inactive" || (state === "active") === was) return;
      was = !was;
      listener(was);
    });
    return () => watching.remove();
  },
  onBack(listener) {
    const pressing = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => pressing.remove();
  },
};
