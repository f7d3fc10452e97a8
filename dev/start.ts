// `npm run dev`: builds what the browser stand-ins need, then serves the app. PORT moves it.
import { spawn } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

import { ENGINE_FILES } from "../scripts/buildEngine";
import { replaceFile } from "../scripts/replaceFile";

const VENDOR = "dev/public/vendor";

const FROM_PACKAGES = [
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm",
  "tesseract.js/dist/worker.min.js",
  ...["", "-simd", "-relaxedsimd"].map(
    (kind) => `tesseract.js-core/tesseract-core${kind}-lstm.wasm.js`,
  ),
  ...["eng", "hin", "mar"].map(
    (code) => `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
  ),
];

for (const file of FROM_PACKAGES)
  replaceFile(`${VENDOR}/${path.basename(file)}`, readFileSync(`node_modules/${file}`));
for (const [name, contents] of ENGINE_FILES) replaceFile(`${VENDOR}/engine/${name}`, contents);
const workers = buildSync({
  entryPoints: {
    "vendor/database": "dev/workers/database.ts",
    "vendor/files": "dev/workers/files.ts",
    "vendor/recogniser": "dev/workers/recogniser.ts",
    // A service worker reaches only its own folder and below.
    storedFiles: "dev/workers/storedFiles.ts",
  },
  outdir: "dev/public",
  bundle: true,
  format: "esm",
  write: false,
});
for (const worker of workers.outputFiles) replaceFile(worker.path, worker.contents);

const port = process.env.PORT ?? "8081";
console.log(`\nTipan is starting at http://localhost:${port}\n`);

const options = ["start", "dev", "--web", "--localhost", "--port", port, ...process.argv.slice(2)];
const expo = spawn(process.execPath, ["node_modules/expo/bin/cli", ...options], {
  stdio: "inherit",
  env: {
    ...process.env,
    BROWSER: "none",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // Otherwise Expo fetches its debugger and announces itself on the local network.
    EXPO_UNSTABLE_HEADLESS: "1",
    // Otherwise import() of a file outside dev/ is not found.
    EXPO_NO_METRO_LAZY: "1",
  },
});
expo.on("exit", (code) => process.exit(code ?? 0));
process.on("SIGTERM", () => expo.kill());
