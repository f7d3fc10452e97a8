// `npm run dev`: builds what the browser stand-ins need, then serves the app. PORT moves it.
import "../scripts/buildEngine";

import { spawn } from "node:child_process";
import { cpSync } from "node:fs";
import path from "node:path";

import { buildSync } from "esbuild";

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
  cpSync(`node_modules/${file}`, `${VENDOR}/${path.basename(file)}`);
cpSync("assets/engine", `${VENDOR}/engine`, { recursive: true });
buildSync({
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
});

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
