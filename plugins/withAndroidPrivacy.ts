// Closes every way off an Android phone but the user's own sharing: the network, backups, metrics.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from "expo/config-plugins";

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join("");

const FILES = {
  // Only in release, since a development build must reach Metro.
  "release/AndroidManifest.xml": `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>`,
  // From Android 12 on, allowBackup alone does not stop a transfer to another phone.
  "main/res/xml/data_extraction_rules.xml": `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>`,
};

/** ML Kit finds its metrics uploader through this service, and drops the events without it. */
const METRICS_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** The WebView and Firebase reach Google through Play services, which need no permission of ours. */
const SWITCHES = {
  "android.webkit.WebView.MetricsOptOut": "true",
  "android.webkit.WebView.EnableSafeBrowsing": "false",
  firebase_data_collection_default_enabled: "false",
  firebase_messaging_auto_init_enabled: "false",
};

const withFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [name, xml] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, "app/src", name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, `${xml}\n`);
      }
      return mod;
    },
  ]);

const withManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    const removal = { "android:name": METRICS_SERVICE, "tools:node": "remove" };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== METRICS_SERVICE),
      { $: removal },
    ];
    for (const [name, value] of Object.entries(SWITCHES)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return mod;
  });

const withAndroidPrivacy: ConfigPlugin = (config) => withPlugins(config, [withFiles, withManifest]);

export default withAndroidPrivacy;
