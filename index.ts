// The phone entry: hands the phone's own libraries to the app.
import { registerRootComponent } from "expo";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/app/App";
import { phone } from "@/native";

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { device: phone, onSettled: () => hide() }));
