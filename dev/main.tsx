// Hands the browser's stand-ins to the app.

import { App } from "@/app/App";
import { offerSteps } from "@/bench/support/inPage";
import { registerRootComponent } from "expo";

import { createBrowserDevice } from "./device";

void createBrowserDevice().then((device) =>
  registerRootComponent(() => <App device={device} onSettled={(ctx) => ctx && offerSteps(ctx)} />),
);
