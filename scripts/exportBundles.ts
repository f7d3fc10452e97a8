// Exports the Android and iOS bundles as a release build would, and says what each holds.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

export interface Bundle {
  platform: string;
  /** The modules' paths from the project's root. */
  sources: string[];
  /** Of Hermes bytecode. */
  bytes: number;
  assets: { ext: string; bytes: number }[];
}

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export function exportBundles(folder: string): Bundle[] {
  const options = ["--platform", "android", "--platform", "ios", "--source-maps"];
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "export", ...options, "--output-dir", folder],
    {
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );

  const read = (file: string) => JSON.parse(readFileSync(path.join(folder, file), "utf8"));
  const sizeOf = (file: string) => statSync(path.join(folder, file)).size;
  const { fileMetadata }: Metadata = read("metadata.json");
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    sources: read(`${bundle}.map`).sources.map((source: string) => source.replace(/^\//, "")),
    bytes: sizeOf(bundle),
    assets: assets.map((asset) => ({ ext: asset.ext, bytes: sizeOf(asset.path) })),
  }));
}
