// The phone entry: hands the phone's own libraries to the app.
import { registerRootComponent } from "expo";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/app/App";
import { phone } from "@/native";
import { followTheme } from "@/native/theme";
import type { Context } from "@/services/context";

void preventAutoHideAsync();

function onSettled(ctx: Context | null) {
  if (ctx) followTheme(ctx);
  hide();
}

registerRootComponent(() => createElement(App, { device: phone, onSettled }));
