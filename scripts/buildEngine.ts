// Builds the engine's files into assets/engine/, from where every host takes them.
import { copyFileSync, mkdirSync } from "node:fs";

import { buildSync } from "esbuild";

const OUT = "assets/engine";

const COPIED = {
  "pdfium.wasm": "@embedpdf/pdfium/dist/pdfium.wasm",
  "latin.ttf": "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "devanagari.ttf":
    "@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf",
};

mkdirSync(OUT, { recursive: true });
for (const [name, source] of Object.entries(COPIED)) {
  copyFileSync(`node_modules/${source}`, `${OUT}/${name}`);
}

// A classic script, since a page on file:// cannot start a module worker. The suffix makes Metro
// ship it as an asset and not compile it.
buildSync({
  entryPoints: ["engine/worker/index.ts"],
  outfile: `${OUT}/worker.script`,
  bundle: true,
  minify: true,
  format: "iife",
  target: ["chrome90", "safari16.4"],
  logOverride: { "empty-import-meta": "silent" },
});
