// The whole app, from index.ts, on the doubles. The tests are steps of one visit, in order.
import fs from "node:fs";
import path from "node:path";

import { act, fireEvent, screen } from "@testing-library/react-native";
import Sqlite from "better-sqlite3";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { android, filesBelow, folders, pathOf, storeIn } from "./doubles/handset";
import { openWith, shareSheet, willPickDocument } from "./doubles/otherApps";
import { changeLook, display, look, tapNotification, tray } from "./doubles/system";
import { crashing, Pdf, pdfLoads } from "./doubles/views";
import { launch, pressBack, see, tap, until } from "./launch";
import { checkWorklets } from "./worklets";
import { pdfFaults, pdfText } from "../support/readers";

const NAME = "fax [7] पावती";

const theirs = (name) =>
  storeIn(folders.storage, name, fs.readFileSync(`dev/public/samples/${name}`));
const goBack = () => (android ? pressBack() : tap("Back"));
const keyboard = (event) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 300 } }));
const nativeView = (name) => screen.queryByTestId(name, { includeHiddenElements: true });

jest.setTimeout(300_000);

test("a newer or damaged database is named and left as it is, and the app starts once it is gone", async () => {
  const newer = new Sqlite(":memory:").exec("PRAGMA user_version = 99").serialize();
  const file = storeIn(path.join(folders.documents, "SQLite"), "tipan.db", newer);
  launch();
  expect(display.splash).toBe(true);
  await until(() => screen.getByText(/saved by a newer version/));
  expect([display.splash, fs.readFileSync(file).equals(newer)]).toEqual([false, true]);

  const damaged = newer.fill(7);
  fs.writeFileSync(file, damaged);
  await tap("Try again");
  await until(() => screen.getByText(/is damaged/));
  expect(fs.readFileSync(file).equals(damaged)).toBe(true);

  fs.rmSync(file);
  await tap("Try again");
  await until(() => screen.getByText("No documents yet"));
});

test("a scan is saved, read and shared, and the camera is let go", async () => {
  launch();
  await tap("Scan", "tab");
  await tap("Take photo");
  await see("Done");
  await tap("Settings", "tab");
  expect(nativeView("camera")).toBeNull();
  await act(async () => tapNotification());
  await tap("Done");
  expect(nativeView("camera")).toBeNull();

  await tap("Page 1");
  await see(/^The page/, "img");
  // In P3, an iPhone's default, Skia would blank the page's photographs.
  expect(screen.UNSAFE_queryByProps({ colorSpace: "srgb" })).not.toBeNull();
  await tap("Crop");
  await see(/^The photo/, "img");
  await goBack();
  await see("Crop");
  await goBack();

  await tap("Save");
  fireEvent.changeText(await until(() => screen.getByLabelText("Name")), NAME);
  await tap(/^Date and time/);
  // Android writes midnight as 24:00, which outside UTC the calendar would read as the next day.
  const writingDates = jest.spyOn(Date.prototype, "toLocaleString");
  await tap("15");
  await until(() => screen.getByText(/^15 \w+ \d{4}, /));
  expect(writingDates).not.toHaveBeenCalled();
  await tap("Done");
  await tap("Save");
  await tap("OCR");
  await until(() => screen.getByText(/क्षेत्र किंमत/));
  await goBack();

  await tap("Search");
  fireEvent.changeText(await until(() => screen.getByLabelText("Search this document")), "किंमत");
  await see("Next match");

  await tap("Share");
  await see("Close");
  await tap("Share");
  await until(() => expect(shareSheet.shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = shareSheet.shareAsync.mock.calls;
  const file = pathOf(uri);
  expect([path.basename(file), mimeType, pdfFaults(file)]).toEqual([
    `${NAME}.pdf`,
    "application/pdf",
    "",
  ]);
  expect(pdfText(file)).toEqual([expect.stringContaining("Tax invoice\nक्षेत्र किंमत")]);
  expect(tray.pending.length).toBeGreaterThan(0);
  expect(filesBelow(folders.cache)).toEqual([]);
});

test("an import opens in the phone's reader, which hands over to the page list", async () => {
  launch();
  willPickDocument(theirs("Office papers.pdf"));
  await tap("Import");
  pdfLoads.mockClear();
  await tap(/^Office papers/, "link");
  await see("Highlight");
  expect(screen.queryByRole("img", { name: /^Page/ })).toBeNull();

  fireEvent(nativeView("reader"), "pageChanged", 2);
  fireEvent(nativeView("reader"), "scaleChanged", 2);
  await tap("Highlight");
  await see(/^Page 2\. \S/, "img");
  expect(screen.getByText(/^Page 2 of/)).toBeOnTheScreen();
  expect(nativeView("reader")).not.toBeNull();
  expect(pdfLoads).toHaveBeenCalledTimes(1);

  if (android) {
    await pressBack();
    expect(await see("Highlight")).not.toBeExpanded();
    await pressBack();
    await see("Import");
    expect(BackHandler.exitApp).not.toHaveBeenCalled();
  }
});

test("the Viewer's bars give way to the keyboard while a search is typed", async () => {
  launch();
  await tap(/^Office papers/, "link");
  await tap("Search");
  await keyboard("keyboardDidShow");
  await until(() => expect(screen.queryByText("Highlight")).toBeNull());
  expect(screen.queryByLabelText("Go to page")).toBeNull();
  await keyboard("keyboardDidHide");
  await see("Highlight");
});

test("a file from another app opens, and a protected one is refused", async () => {
  launch();
  openWith(theirs("Protected.pdf"));
  await until(() => screen.getByText("This PDF is protected and can't be opened."));
  await (android ? pressBack() : tap("OK"));
  openWith(theirs("Scanned notice.pdf"));
  await until(() => expect(nativeView("reader")).not.toBeNull());
  expect(screen.getByText("Scanned notice")).toBeOnTheScreen();
});

test("the phone's own sheets and bar take the app's theme, also in a rebuilt window", async () => {
  const seeLook = (app, buttons) =>
    until(() => expect(look).toMatchObject({ app, barButtons: android ? buttons : "dark" }));
  launch();
  await tap("Settings", "tab");
  await tap("Dark", "radio");
  await seeLook("dark", "light");

  screen.unmount();
  look.app = "unspecified";
  launch();
  await seeLook("dark", "light");

  await tap("Settings", "tab");
  await tap("System", "radio");
  await seeLook("unspecified", "dark");
  changeLook({ phone: "dark" });
  await seeLook("unspecified", "light");
});

test("a crash in a tab, a screen or a dialog shows a way back", async () => {
  const logging = jest.spyOn(console, "error").mockImplementation(() => {});
  const seeCrash = () => until(() => screen.getByText("This screen stopped working"));
  crashing.add("camera").add("reader");
  launch();
  await tap("Scan", "tab");
  await seeCrash();
  await tap("Back to Files");

  await tap(/^Office papers/, "link");
  await seeCrash();
  await tap("Back to Files");
  await see("Import");

  const answer = require("@/components/overlay").present(() => <Pdf />);
  await seeCrash();
  await tap("Close");
  expect(await answer).toBeUndefined();

  await tap(/^Office papers/, "link");
  await seeCrash();
  crashing.clear();
  await tap("Try again");
  await see("Highlight");
  logging.mockRestore();
});

test("the shutter is disabled at 100 pages", async () => {
  launch();
  const { Providers } = require("@/app/Providers");
  const { finishedPages } = require("@/services/draft");
  const { draftPages, mirrorDraft } = require("@/services/draft/store");
  await tap("Scan", "tab");
  await tap("Take photo");
  await see("Done");
  const { ctx } = screen.UNSAFE_getByType(Providers).props;
  const [first] = await finishedPages(ctx, null);
  const copies = Array.from({ length: 98 }, (_, at) => ({ ...first, id: `${at}`, slot: `${at}` }));
  await ctx.db.transaction((tx) => draftPages.insert(tx, copies));
  await mirrorDraft(ctx);

  await until(() => screen.getByText("99 pages"));
  await tap("Take photo");
  await until(() => screen.getByText(/^A scan holds at most 100 pages/));
  await see("Done");
  expect(screen.getByLabelText("Take photo")).toBeDisabled();
  expect(screen.getByLabelText("Pick photos")).toBeDisabled();
  await finishedPages(ctx, null);
});

test("the worklets of all those screens can run on the UI thread", () => {
  const { count, faults } = checkWorklets();
  expect(count).toBeGreaterThan(0);
  expect(faults).toEqual([]);
});

test("the app ran without what Hermes lacks", () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
  expect(() => new TextDecoder("latin1")).toThrow();
  expect(new AbortController().signal.throwIfAborted).toBeUndefined();
});
