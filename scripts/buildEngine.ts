// Builds the engine's files into assets/engine/, from where every host takes them.
import { readFileSync } from "node:fs";

import { buildSync } from "esbuild";

import { replaceFile } from "./replaceFile";

const packaged = (file: string) => readFileSync(`node_modules/${file}`);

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

export const ENGINE_FILES = Object.entries({
  "pdfium.wasm": packaged("@embedpdf/pdfium/dist/pdfium.wasm"),
  "latin.ttf": packaged("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  "devanagari.ttf": packaged(
    "@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf",
  ),
  // The suffix makes Metro ship the worker as an asset and not compile it.
  "worker.script": bundle("engine/worker/index.ts"),
  "host.html": `${readFileSync("engine/host/page.html", "utf8")}<script>${bundle("engine/host/page.ts")}</script>`,
});

for (const [name, contents] of ENGINE_FILES) replaceFile(`assets/engine/${name}`, contents);
