// What the screens do in states that a browser cannot reach, or only slowly.
import fs from "node:fs";

import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { folders, storeIn } from "./doubles/handset";
import { willPickDocument } from "./doubles/otherApps";
import { launch, see, tap, until } from "./launch";

jest.setTimeout(300_000);

test("the Viewer's bars give way to the keyboard while a search is typed", async () => {
  const keyboard = (event) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 300 } }));
  launch();
  willPickDocument(
    storeIn(folders.storage, "Papers.pdf", fs.readFileSync("dev/public/samples/Office papers.pdf")),
  );
  await tap("Import");
  await tap(/^Papers/, "link");
  await tap("Search");
  await keyboard("keyboardDidShow");
  await until(() => expect(screen.queryByText("Highlight")).toBeNull());
  expect(screen.queryByLabelText("Go to page")).toBeNull();
  await keyboard("keyboardDidHide");
  await see("Highlight");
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
