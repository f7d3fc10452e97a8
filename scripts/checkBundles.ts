// `npm run bundle`: exports both phone bundles to dist/, and fails if either holds any tooling.
import "./buildEngine";

import { type Bundle, exportBundles } from "./exportBundles";
import { devDependencies } from "../package.json";

const UNWANTED = [
  ...["dev", "test", "bench", "scripts", "engine/worker"],
  ...Object.keys(devDependencies).map((name) => `node_modules/${name}`),
];

/** If these are not found, the paths have changed shape and the check above could never fail. */
const WANTED = ["index.ts", "native/index.ts", "node_modules/react-native/index.js"];

const ENGINE_ASSETS = ["html", "script", "wasm"];

function faultsOf({ sources, assets }: Bundle): string[] {
  const unwanted = sources.filter((source) =>
    UNWANTED.some((name) => source.startsWith(`${name}/`)),
  );
  const missing = [
    ...WANTED.filter((source) => !sources.includes(source)),
    ...ENGINE_ASSETS.filter((ext) => !assets.some((asset) => asset.ext === ext)),
  ];
  return [
    ...unwanted.map((source) => `holds ${source}`),
    ...missing.map((name) => `lacks ${name}`),
  ];
}

for (const bundle of exportBundles("dist")) {
  const faults = faultsOf(bundle);
  const verdict = faults.join(", ") || `${bundle.sources.length} modules, none of them tooling`;
  console.log(`${bundle.platform}: ${verdict}`);
  if (faults.length > 0) process.exitCode = 1;
}
