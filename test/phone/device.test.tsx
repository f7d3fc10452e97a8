// The adapters for the phone's views, for other apps and for the system.
import fs from "node:fs";
import path from "node:path";

import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { requireNativeModule } from "expo";
import { createRef } from "react";
import { Linking, View } from "react-native";

import { MAX_PDF_BYTES } from "@/constants/limits";
import { PALETTES } from "@/constants/theme";
import { explain } from "@/core/jobs";
import { createEngine } from "@/engine/client";
import { phone } from "@/native";

import { android, disk, eraseHandset, filesBelow, folders, storeIn } from "./doubles/handset";
import { openWith, sendFiles, sendPayloads, shareSheet } from "./doubles/otherApps";
import { mlKit } from "./doubles/pictures";
import { authentication, display, goThrough, tapNotification, tray } from "./doubles/system";
import { pdfLoads } from "./doubles/views";

const { camera, files, lock, notifications, Reader, sharing, system } = phone;
const PDF = fs.readFileSync("dev/public/samples/Office papers.pdf");

const pause = () => act(() => new Promise((resolve) => setTimeout(resolve)));

beforeEach(eraseHandset);

test("the camera asks once, gives a file, and names a full disk", async () => {
  const { state, request } = camera.permission;
  expect([await state(), await request(), await state()]).toEqual([
    "undecided",
    "granted",
    "granted",
  ]);
  const [shutter, onReady] = [createRef(), jest.fn()];
  render(<camera.Preview ref={shutter} torch onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());

  const shot = await shutter.current.shoot();
  disk.free = 0;
  await files.bringIn(shot, "draft/shot.jpg");
  expect(await files.size("draft/shot.jpg")).toBe(shot.size);
  expect(await shutter.current.shoot().catch(explain)).toEqual({ key: "errors.noSpace" });
});

test("the reader counts pages from 0, keeps its place when resized, and loads its file only once", async () => {
  await files.write("a.pdf", PDF);
  const [reader, onPage] = [createRef(), jest.fn()];
  render(<Reader ref={reader} path="a.pdf" startPage={2} onPage={onPage} />);
  await pause();
  expect(onPage).toHaveBeenLastCalledWith(2);
  reader.current.goTo(1);
  fireEvent(screen.getByTestId("reader"), "resize");
  screen.rerender(<Reader ref={reader} path="a.pdf" startPage={0} onPage={jest.fn()} />);
  expect(onPage).toHaveBeenLastCalledWith(1);
  expect(pdfLoads.mock.calls).toMatchObject([
    [{ style: { backgroundColor: PALETTES.light.desk } }],
  ]);
});

test("the recogniser gives what each platform knows, and never sends ML Kit a missing file", async () => {
  await expect(phone.recogniser.read("page.jpg", "latin")).rejects.toBeDefined();
  expect(mlKit.recognize).not.toHaveBeenCalled();
  await files.write("page.jpg", PDF);
  const [, { lines }] = await phone.recogniser.read("page.jpg", "devanagari");
  expect(lines[0]).toMatchObject(
    android ? { confidence: 0.8, angle: 0.4 } : { confidence: null, angle: null },
  );
  expect(lines[0].words[0]).toMatchObject({ text: "क्षेत्र", box: { x: 100, y: 140, w: 140, h: 30 } });

  mlKit.recognize.mockResolvedValueOnce({
    blocks: [{ lines: [{ elements: [{ text: "boxless" }] }] }],
  });
  expect(await phone.recogniser.read("page.jpg", "latin")).toEqual([]);
});

test("the engine is copied only when it has changed, and comes back after its WebView dies", async () => {
  const engine = createEngine({ host: phone.engine, files, inForeground: () => true });
  const installed = (name) => path.join(folders.documents, "data/engine", name);
  const view = () => screen.getByTestId("engine").props;
  async function liveAndDie() {
    const answer = jest.fn();
    engine.call("inspectPdf", { path: "a.pdf" }).then(answer, answer);
    await waitFor(() => expect(answer).toHaveBeenCalled());
    expect(answer.mock.calls).toMatchObject([[{ signed: false }]]);
    const allows = (url) => view().onShouldStartLoadWithRequest({ url });
    expect([view().source.uri, "https://localhost/host.html"].map(allows)).toEqual([true, false]);
    await act(async () =>
      view()[android ? "onRenderProcessGone" : "onContentProcessDidTerminate"](),
    );
    expect(screen.queryByTestId("engine")).toBeNull();
  }
  await files.write("a.pdf", PDF);
  render(<phone.engine.View />, { wrapper: View });

  await liveAndDie();
  const differs = (name) =>
    !fs.readFileSync(installed(name)).equals(fs.readFileSync(`assets/engine/${name}`));
  expect(filesBelow("assets/engine").filter(differs)).toEqual([]);

  fs.writeFileSync(installed("latin.ttf"), "of an older release");
  await liveAndDie();
  expect(differs("latin.ttf")).toBe(true);
  fs.writeFileSync(installed("stamp"), "of an older release");
  await liveAndDie();
  expect(differs("latin.ttf")).toBe(false);

  fs.rmSync(installed("host.html"));
  const refused = jest.fn();
  engine.call("inspectPdf", { path: "a.pdf" }).catch(refused);
  await waitFor(() => expect(refused.mock.calls).toMatchObject([[{ key: "errors.engineDown" }]]));
  await waitFor(() => expect(screen.queryByTestId("engine")).toBeNull());
});

test("the engine calls none of the common things that the oldest supported WebViews lack", () => {
  const tooNew =
    /\.(toSorted|toReversed|toSpliced|groupBy|withResolvers|fromAsync|toBase64|fromBase64|toWellFormed)\(|\b(structuredClone|VideoFrame|ImageDecoder|SharedArrayBuffer|Float16Array)\b/g;
  for (const name of ["worker.script", "host.html"]) {
    expect(fs.readFileSync(`assets/engine/${name}`, "utf8").match(tooNew)).toBeNull();
  }
});

test("files from other apps arrive once, under their names, even if they came before start-up", async () => {
  const [early, ...later] = ["early.pdf", "शासन निर्णय.pdf", "b.pdf"].map((name) =>
    storeIn(folders.storage, name, PDF),
  );
  const arrived = [];
  openWith(early);
  await files.clearLeftovers();
  const stop = sharing.onReceive((received) => arrived.push(...received));
  await pause();
  sendFiles(...later);
  goThrough("background", "active");
  await pause();
  stop();

  expect(arrived.map(({ name }) => name)).toEqual(["early.pdf", "शासन निर्णय.pdf", "b.pdf"]);
  for (const file of arrived) {
    await files.bringIn(file, "in.pdf");
    expect([file.mimeType, file.size, await files.size("in.pdf")]).toEqual([
      "application/pdf",
      PDF.length,
      PDF.length,
    ]);
  }
  expect(filesBelow(folders.cache)).toEqual([]);
});

if (android) {
  test("a file past the limit arrives with its size, and is never copied", async () => {
    const huge = storeIn(folders.storage, "huge.pdf", PDF);
    fs.truncateSync(huge, MAX_PDF_BYTES + 1);
    const { free } = disk;
    const listener = jest.fn();
    const stop = sharing.onReceive(listener);
    sendFiles(huge);
    await waitFor(() => expect(listener).toHaveBeenCalled());
    stop();
    expect(listener.mock.calls).toMatchObject([[[{ size: MAX_PDF_BYTES + 1 }]]]);
    expect([disk.free, shareSheet.getSharedPayloads()]).toEqual([free, []]);
  });
}

test("a shared link is dropped, and never resolved", async () => {
  shareSheet.getResolvedSharedPayloadsAsync.mockClear();
  const listener = jest.fn();
  const stop = sharing.onReceive(listener);
  sendPayloads({ shareType: "url", value: "https://localhost/a.pdf" });
  await pause();
  stop();
  expect(shareSheet.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  expect([...listener.mock.calls, ...shareSheet.getSharedPayloads()]).toEqual([]);
});

test("notifications are undecided until asked for, and the tap that started the app counts once", async () => {
  const { state, request } = notifications.permission;
  tray.userAllows = false;
  expect([await state(), await request(), await state()]).toEqual([
    "undecided",
    "denied",
    "denied",
  ]);
  tray.granted = true;
  expect(await state()).toBe("granted");

  const date = new Date(2030, 0, 1);
  await notifications.schedule({ title: "Scan", body: "Now", channel: "Reminders" }, date);
  const [{ trigger }] = tray.pending;
  expect(trigger).toMatchObject({ type: "date", date });
  expect(tray.channels).toEqual(android ? { [trigger.channelId]: "Reminders" } : {});

  const tapped = jest.fn();
  tapNotification();
  notifications.onTap(tapped)();
  notifications.onTap(tapped)();
  expect(tapped).toHaveBeenCalledTimes(1);
});

test("a passcode is enough for the lock, which hides the app from the switcher", async () => {
  expect([await lock.available(), await lock.unlock("Unlock")]).toEqual([true, true]);
  authentication.getEnrolledLevelAsync.mockResolvedValueOnce(0);
  authentication.authenticateAsync.mockResolvedValueOnce({ success: false, error: "user_cancel" });
  expect([await lock.available(), await lock.unlock("Unlock")]).toEqual([false, false]);

  await lock.hideFromSwitcher(true);
  expect(display).toMatchObject({ secure: android, blur: android ? 0 : 1 });
  display.secure = false;
  goThrough("background", "active");
  await pause();
  expect(display.secure).toBe(android);
  await lock.hideFromSwitcher(false);
  expect(display).toMatchObject({ secure: false, blur: 0 });
});

test("a prompt over the app is not the background, and each job keeps the screen on for itself", async () => {
  const changed = jest.fn();
  const stop = system.onForegroundChange(changed);
  goThrough("inactive", "active", "inactive", "background", "inactive", "active");
  stop();
  expect(changed.mock.calls).toEqual([[false], [true]]);

  for (const [index, release] of [system.keepAwake(), system.keepAwake()].entries()) {
    release();
    await pause();
    expect(display.awake.size).toBe(1 - index);
  }
});

test("the notification settings open on the app's own page", async () => {
  await system.openSettings("notifications");
  const extra = { "android.provider.extra.APP_PACKAGE": "app.tipan" };
  const opened = android
    ? requireNativeModule("ExpoIntentLauncher").startActivity
    : Linking.openSettings;
  expect(opened.mock.calls).toEqual([
    android ? ["android.settings.APP_NOTIFICATION_SETTINGS", { extra }] : [],
  ]);
});
