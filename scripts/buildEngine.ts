// Builds the engine's files into assets/engine/, from where every host takes them.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";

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

/** A classic script, since a page on file:// cannot start a module worker. */
function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    minify: true,
    format: "iife",
    // The first to know the host page's 'wasm-unsafe-eval', and OffscreenCanvas.
    target: ["chrome97", "safari16.4"],
    logOverride: { "empty-import-meta": "silent" },
  });
  return outputFiles[0].text;
}

// The suffix makes Metro ship the worker as an asset and not compile it.
writeFileSync(`${OUT}/worker.script`, bundle("engine/worker/index.ts"));
writeFileSync(
  `${OUT}/host.html`,
  `${readFileSync("engine/host/page.html", "utf8")}<script>${bundle("engine/host/page.ts")}</script>`,
);
