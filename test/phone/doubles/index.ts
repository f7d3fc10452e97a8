// Puts a double in place of each library's native half, or of the whole where the two are one.
import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";

import config from "@/app.json";

import { blobUtil } from "./blobUtil";
import { fileSystem } from "./fileSystem";
import { eraseHandset, folders, uriOf } from "./handset";
import { documentPicker, imagePicker, shareSheet } from "./otherApps";
import { imageManipulator, mlKit } from "./pictures";
import { sqlite } from "./sqlite";
import {
  appearance,
  authentication,
  keepAwake,
  navigationBar,
  notifications,
  screenCapture,
  splashScreen,
} from "./system";
import { expoCamera, Pdf, WebView } from "./views";

const NATIVE_HALVES = {
  FileSystem: fileSystem,
  ExpoImageManipulator: imageManipulator,
  ExpoDocumentPicker: documentPicker,
  ExponentImagePicker: imagePicker,
  ExpoSharing: shareSheet,
  ExpoLocalAuthentication: authentication,
  ExpoScreenCapture: screenCapture,
  ExpoKeepAwake: keepAwake,
  ExpoNavigationBar: navigationBar,
  ExpoIntentLauncher: { startActivity: jest.fn() },
};

const fromModule = (file) => ({
  hash: createHash("md5").update(fs.readFileSync(file)).digest("hex"),
  downloadAsync: async () => ({ localUri: uriOf(file) }),
});

const LIBRARIES = {
  // Jest would take this one for a module.
  "@/assets/engine/pdfium.wasm": path.resolve("assets/engine/pdfium.wasm"),
  "expo-asset": { Asset: { fromModule } },
  "expo-camera": expoCamera,
  "expo-constants": { expoConfig: config.expo },
  "expo-crypto": { randomUUID },
  "expo-font": { loadAsync: async () => {}, isLoaded: () => true },
  "expo-localization": { getLocales: () => [{ languageCode: null }, { languageCode: "en" }] },
  "expo-notifications": notifications,
  "expo-splash-screen": splashScreen,
  "expo-sqlite": sqlite,
  "react-native/Libraries/Utilities/NativeAppearance": { default: appearance },
  "react-native-blob-util": blobUtil,
  "react-native-pdf": Pdf,
  "react-native-safe-area-context": require("react-native-safe-area-context/jest/mock").default,
  "react-native-webview": { WebView },
};

const core = require("expo-modules-core");
const { requireNativeModule } = core;
core.requireNativeModule = (name) => NATIVE_HALVES[name] ?? requireNativeModule(name);
NativeModules.TextRecognition = mlKit;
for (const [name, library] of Object.entries(LIBRARIES)) jest.doMock(name, () => library);
jest.doMock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  createWorkletRuntime: () => ({}),
  async runOnRuntimeAsync(_, worklet, ...values) {
    if (!worklet.__workletHash) throw new Error("The function is not a worklet");
    return worklet(...values);
  },
}));

configure({ asyncUtilTimeout: 30_000 });
eraseHandset();
afterAll(() => fs.rmSync(folders.home, { recursive: true, force: true }));
