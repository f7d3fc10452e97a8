// Copies the engine's files into the data folder, the only place that its WebView may read.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

import hostPage from "@/assets/engine/host.html";
import pdfium from "@/assets/engine/pdfium.wasm";
import worker from "@/assets/engine/worker.script";
import { FOLDERS } from "@/constants/files";
import { createTurns } from "@/core/jobs";

import { files } from "../files";
import { fileAt, placeFor } from "../places";

/** The fonts are the screens' own, so that the app ships each once. */
const SOURCES = {
  "host.html": hostPage,
  "worker.script": worker,
  "pdfium.wasm": pdfium,
  "latin.ttf": Inter_400Regular,
  "devanagari.ttf": NotoSansDevanagari_400Regular,
};

/** Holds the files' hashes. It is written last, so a copy that was cut short is made again. */
const STAMP = `${FOLDERS.engine}/stamp`;

const takeTurn = createTurns();

async function copyIfChanged(): Promise<void> {
  const assets = Object.entries(SOURCES).map(([name, source]) => ({
    path: `${FOLDERS.engine}/${name}`,
    asset: Asset.fromModule(source),
  }));
  const hashes = assets.map(({ asset }) => asset.hash).join();
  const stamp = fileAt(STAMP);
  if (stamp.exists && (await stamp.text()) === hashes) return;

  await files.remove(FOLDERS.engine);
  for (const { path, asset } of assets) {
    // Despite its name, this only unpacks the file from a release build.
    const { localUri, uri } = await asset.downloadAsync();
    await new File(localUri ?? uri).copy(placeFor(path));
  }
  await files.write(STAMP, new TextEncoder().encode(hashes));
}

export const installEngine = () => takeTurn(copyIfChanged);
