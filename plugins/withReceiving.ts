// What expo-sharing leaves undone for files that arrive from other apps.
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  CodeGenerator,
  type ConfigPlugin,
  withFinalizedMod,
  withMainActivity,
  withPlugins,
} from "expo/config-plugins";

/** Each goes above the line that matches its anchor. */
const KOTLIN = [
  {
    tag: "receiving-import",
    anchor: /^import android\.os\.Bundle/,
    newSrc: "import android.content.Intent",
  },
  {
    tag: "receiving-start",
    anchor: /super\.onCreate\(/,
    newSrc: `    // Android hands over the first intent again after a restart, which would import its file twice.
    val again = savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    intent = if (again) Intent(Intent.ACTION_MAIN) else asShare(intent)`,
  },
  {
    tag: "receiving-methods",
    anchor: /override fun onCreate\(/,
    newSrc: `  // "Open with" becomes a share, since expo-sharing gives a file's name only for a share.
  private fun asShare(sent: Intent): Intent {
    val file = sent.data
    if (sent.action != Intent.ACTION_VIEW || file?.scheme != "content") return sent
    return Intent(Intent.ACTION_SEND).setType(sent.type ?: "*/*").putExtra(Intent.EXTRA_STREAM, file)
  }

  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(asShare(intent))
  }`,
  },
];

const withOpenWith: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = KOTLIN.reduce(
      (src, piece) =>
        CodeGenerator.mergeContents({ ...piece, src, offset: 0, comment: "//" }).contents,
      mod.modResults.contents,
    );
    return mod;
  });

/** Without this, iOS's share sheet would list "expo-sharing-extension". */
const withNamedExtension: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    async (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        "expo-sharing-extension/Info.plist",
      );
      const shownName = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
      await writeFile(file, (await readFile(file, "utf8")).replace(shownName, mod.name));
      return mod;
    },
  ]);

const withReceiving: ConfigPlugin = (config) =>
  withPlugins(config, [withOpenWith, withNamedExtension]);

export default withReceiving;
