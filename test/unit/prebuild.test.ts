// Reads the Android and iOS projects that Expo generates from app.json and plugins/.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const project = fs.mkdtempSync(path.join(tmpdir(), "tipan-"));

/** A generated file, with no space between its tags. */
const read = (file) => fs.readFileSync(path.resolve(project, file), "utf8").replace(/>\s+</g, "><");
const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  for (const file of ["app.json", "package.json"]) fs.copyFileSync(file, path.join(project, file));
  for (const folder of ["assets", "locales", "node_modules", "plugins"]) {
    fs.symlinkSync(path.resolve(folder), path.join(project, folder));
  }
  execFileSync(process.execPath, ["node_modules/expo/bin/cli", "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe("Android", () => {
  /** Merges as Gradle does, for the libraries whose manifests come from npm. */
  function permissionsOf(variant) {
    const libraries = Object.keys(JSON.parse(read(path.resolve("package-lock.json"))).packages)
      .map((folder) => path.resolve(folder, "android/src/main/AndroidManifest.xml"))
      .filter(fs.existsSync);
    const all = [manifest("main"), manifest(variant), ...libraries.map(read)].join();
    const removed = found(all, /<uses-permission[^>]*\.(\w+)"[^>]*tools:node="remove"/g);
    const asked = new Set(found(all, /<uses-permission[^>]*name="[\w.]+\.(\w+)"/g));
    return [...asked].filter((name) => !removed.includes(name)).sort();
  }

  test("a release has exactly these permissions, and only a development build has the network", () => {
    expect(permissionsOf("release")).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
    expect(permissionsOf("debug")).toContain("INTERNET");
  });

  test("nothing is backed up or moved to another phone", () => {
    expect(manifest("main")).toContain('android:allowBackup="false"');
    const [rules] = found(manifest("main"), /dataExtractionRules="@(.*?)"/g);
    for (const way of ["cloud-backup", "device-transfer"]) {
      expect(read(`android/app/src/main/res/${rules}.xml`)).toMatch(
        new RegExp(`<${way}>.*<exclude domain="file" path="\\." />.*</${way}>`),
      );
    }
  });

  test("ML Kit and the WebView send no metrics", () => {
    expect(manifest("main")).toContain('.TransportBackendDiscovery" tools:node="remove"');
    expect(manifest("main")).toContain('WebView.MetricsOptOut" android:value="true"');
  });

  test("text breaks where React Native measured that it would", () => {
    expect(read("android/app/src/main/res/values/styles.xml")).toMatch(
      /xmlns:tools=.*name="AppTheme"((?!<\/style>).)*useBoundsForWidth"[^>]*>false</,
    );
  });

  test("other apps can hand over PDFs and photos, and no links", () => {
    expect(new Set(found(manifest("main"), /mimeType="(.*?)"/g))).toEqual(
      new Set(["application/pdf", "image/*"]),
    );
    expect(read("android/app/src/main/java/app/tipan/MainActivity.kt")).toMatch(
      /fun onCreate[^}]*asShare\(intent\)[^}]*super\.onCreate/,
    );
  });
});

describe("iOS", () => {
  const plist = () => read("ios/Tipan/Info.plist");
  const askedIn = (text) => found(text, /NS(\w+)UsageDescription/g).sort();

  test("it asks for exactly these, in all three languages", () => {
    const asked = ["Camera", "FaceID", "PhotoLibrary", "PhotoLibraryAdd"];
    // The development client adds LocalNetwork, and takes it out of a release as that is built.
    expect(askedIn(plist())).toEqual([...asked, "LocalNetwork"].sort());
    for (const language of ["hi", "mr"]) {
      expect(askedIn(read(`ios/Tipan/Supporting/${language}.lproj/InfoPlist.strings`))).toEqual(
        asked,
      );
    }
  });

  test("there is no push entitlement, and the Files app cannot see the library", () => {
    expect(found(read("ios/Tipan/Tipan.entitlements"), /<key>(.*?)</g)).toEqual([
      "com.apple.security.application-groups",
    ]);
    expect(plist()).not.toMatch(/UIFileSharingEnabled|UIBackgroundModes/);
    expect(plist()).toContain("<key>LSSupportsOpeningDocumentsInPlace</key><false/>");
  });

  test("Google's API domains are pinned to a key that no server has", () => {
    expect(plist()).toMatch(
      /NSPinnedDomains<.key><dict><key>googleapis\.com<.key><dict><key>NSIncludesSubdomains<.key><true/,
    );
    expect(new Set(found(plist(), /SPKI-SHA256-BASE64<.key><string>(.*?)</g))).toEqual(
      new Set([`${"A".repeat(43)}=`]),
    );
  });

  test("the share sheet lists Tipan for files and photos only", () => {
    const extension = read("ios/expo-sharing-extension/Info.plist");
    expect(extension).toContain("<key>CFBundleDisplayName</key><string>Tipan<");
    expect(found(extension, /ActivationSupports(\w+)/g)).toEqual([
      "ImageWithMaxCount",
      "FileWithMaxCount",
    ]);
  });
});
