// The system's events, its notifications and its lock screen.
import { EventEmitter } from "node:events";

import { AppState, BackHandler, DeviceEventEmitter, Linking, Platform } from "react-native";

import { android } from "./handset";

export const systemEvents = new EventEmitter().setMaxListeners(0);

function addEventListener(name, listener) {
  systemEvents.on(name, listener);
  return { remove: () => systemEvents.off(name, listener) };
}

Object.assign(AppState, { addEventListener, currentState: "active" });
Object.assign(Linking, { addEventListener });
Object.defineProperty(Platform, "Version", { value: android ? 34 : "18.0" });
if (android) jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});

export function goThrough(...states) {
  for (const state of states) systemEvents.emit("change", (AppState.currentState = state));
}

/** Android 13 says "denied" until the permission is granted, and lets an app ask twice. */
function permission({ granted, refusals }) {
  const status = granted ? "granted" : android || refusals > 0 ? "denied" : "undetermined";
  return { status, granted, canAskAgain: refusals < (android ? 2 : 1) };
}

export const tray = {
  userAllows: true,
  granted: false,
  refusals: 0,
  pending: [],
  channels: {},
  lastTap: null,
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  getPermissionsAsync: async () => permission(tray),
  async requestPermissionsAsync() {
    tray.granted = tray.userAllows;
    if (!tray.granted) tray.refusals++;
    return permission(tray);
  },
  setNotificationChannelAsync: async (id, { name }) => void (tray.channels[id] = name),
  scheduleNotificationAsync: async (request) => String(tray.pending.push(request)),
  cancelAllScheduledNotificationsAsync: async () => void tray.pending.splice(0),
  addNotificationResponseReceivedListener: (listener) => addEventListener("tap", listener),
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => void (tray.lastTap = null),
};

export const tapNotification = () => systemEvents.emit("tap", (tray.lastTap = {}));

/** Level 1 is a passcode with no fingerprint. */
export const authentication = {
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
};

export const display = { secure: false, blur: 0, awake: new Set(), splash: false };

export const look = { phone: "light", app: "unspecified", barButtons: "dark" };

/** The window takes a change on its own thread, so it is heard of only later. */
export function changeLook(change) {
  setImmediate(() => {
    Object.assign(look, change);
    DeviceEventEmitter.emit("appearanceChanged", { colorScheme: appearance.getColorScheme() });
  });
}

export const appearance = {
  getColorScheme: () => (look.app === "unspecified" ? look.phone : look.app),
  setColorScheme: (app) => changeLook({ app }),
  addListener() {},
  removeListeners() {},
};

export const navigationBar = { setStyle: async (style) => void (look.barButtons = style) };

export const screenCapture = {
  preventScreenCapture: async () => void (display.secure = true),
  allowScreenCapture: async () => void (display.secure = false),
  ...(!android && {
    enableAppSwitcherProtection: async (blur) => void (display.blur = blur),
    disableAppSwitcherProtection: async () => void (display.blur = 0),
  }),
};

export const keepAwake = {
  activate: async (tag) => void display.awake.add(tag),
  deactivate: async (tag) => void display.awake.delete(tag),
};

export const splashScreen = {
  preventAutoHideAsync: async () => void (display.splash = true),
  hide: () => void (display.splash = false),
};
