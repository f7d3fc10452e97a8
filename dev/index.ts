// The browser entry. Skia's wasm must be loaded before any module that draws with it.
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import "./mouseWheel";
import { whenOnlyTab } from "./onlyTab";

void Promise.all([whenOnlyTab(), LoadSkiaWeb({ locateFile: (file) => `/vendor/${file}` })]).then(
  () => import("./main"),
);
