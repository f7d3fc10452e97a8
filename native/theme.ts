// Gives the app's chosen theme to what the phone draws itself: iOS's sheets, pickers and menus, and
// Android's navigation bar, which React Native styles only once, as the window is made.
import { NavigationBar } from "expo-navigation-bar";
import { Appearance, Platform } from "react-native";

import type { Context } from "@/services/context";
import { settingsStore } from "@/services/settings";
import type { Settings } from "@/types/settings";

function matchNavigationBar() {
  if (Platform.OS === "android") NavigationBar.setStyle("auto");
}

Appearance.addChangeListener(matchNavigationBar);

function passOn({ theme }: Settings, before?: Settings) {
  if (theme === before?.theme) return;
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  matchNavigationBar();
}

/** Call it again for a rebuilt Android window, which has gone back to the phone's own theme. */
export function followTheme(ctx: Context): void {
  passOn(settingsStore(ctx).getState());
  settingsStore(ctx).subscribe(passOn);
}
