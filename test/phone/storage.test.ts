// The adapters that store files and pictures, and send them out to folders.
import fs from "node:fs";
import path from "node:path";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { explain } from "@/core/jobs";
import { phone } from "@/native";

import { blobUtil } from "./doubles/blobUtil";
import { fileSystem, willPickFolder } from "./doubles/fileSystem";
import {
  android,
  disk,
  eraseHandset,
  filesBelow,
  folders,
  pathOf,
  storeIn,
} from "./doubles/handset";
import { PICKER_INBOX, willPickDocument, willPickPhotos } from "./doubles/otherApps";
import { unreleased } from "./doubles/pictures";

const { files, images, pickers, sharing } = phone;
const NAME = "पावती [7] 50% #1 ^.pdf";
const NO_SPACE = { key: "errors.noSpace" };
const UNEXPECTED = { key: "errors.unexpected" };

const bytes = (text) => new TextEncoder().encode(text);
const textOf = async (file, range) => new TextDecoder().decode(await files.read(file, range));

beforeEach(eraseHandset);
afterEach(() => expect([fileSystem.openHandles, unreleased.size]).toEqual([0, 0]));

test("files are written, read, copied, moved, listed and removed under any name", async () => {
  await files.write("a/one", bytes("a longer first version"));
  await files.write("a/one", bytes("abc"));
  await files.append("a/one", bytes("def"));
  await files.append("a/b/new", bytes("x"));
  await files.copy("a/one", "a/b/new");
  await files.move("a/one", `a/c/${NAME}`);

  expect(await files.list("a")).toEqual(["a/b/new", `a/c/${NAME}`]);
  expect(await textOf("a/b/new")).toBe("abcdef");
  expect(await textOf(`a/c/${NAME}`, { offset: 4, length: 99 })).toBe("ef");
  expect([await files.size("a/b/new"), await files.size("a/one")]).toEqual([6, null]);
  await expect(files.read("a/one")).rejects.toBeDefined();

  for (const gone of ["a/b/new", "a/c", "never/there"]) await files.remove(gone);
  expect([...(await files.list("a")), ...(await files.list("never"))]).toEqual([]);
});

test("every kind of write to a full disk says that there is not enough space", async () => {
  const photo = fs.readFileSync("dev/public/samples/invoice.jpg");
  await files.write("photo.jpg", photo);
  const writes = [
    () => files.write("out", photo),
    () => files.append("out", photo),
    () => files.copy("photo.jpg", "out"),
    () => images.redraw("photo.jpg", "out", { maxSide: 400, quality: 0.9 }),
  ];
  for (const write of writes) {
    disk.free = 1000;
    expect(await write().catch(explain)).toEqual(NO_SPACE);
  }
});

test("on a nearly full disk, a write that fails for another reason does not blame the disk", async () => {
  willPickDocument(storeIn(folders.storage, NAME, bytes("%PDF")));
  const [picked] = await pickers.pdfs();
  fs.rmSync(pathOf(picked.uri));
  disk.free = 20e6;
  expect(await files.bringIn(picked, "in.pdf").catch(explain)).toEqual(UNEXPECTED);
  expect(await files.copy("missing", "out").catch(explain)).toEqual(UNEXPECTED);
  expect(filesBelow(folders.cache)).toEqual([]);
});

test("a picked file comes in whole, its original stays, and no copy outlives the clearing", async () => {
  const original = storeIn(folders.storage, NAME, bytes("%PDF"));
  willPickDocument(original);
  const [picked] = await pickers.pdfs();
  expect(picked).toMatchObject({ name: NAME, size: 4 });
  fs.rmSync(PICKER_INBOX, { recursive: true, force: true });
  await files.bringIn(picked, "in/copy.pdf");
  expect([await textOf("in/copy.pdf"), fs.existsSync(original)]).toEqual(["%PDF", true]);

  willPickDocument(original);
  willPickPhotos(original);
  await Promise.all([pickers.archive(), pickers.photos(5)]);
  await files.clearLeftovers();
  expect([...filesBelow(folders.cache), ...filesBelow(folders.temporary)]).toEqual([]);
});

test("a picker that the user backs out of gives nothing", async () => {
  const picks = [pickers.photos(5), pickers.pdfs(), pickers.archive(), pickers.folder()];
  expect(await Promise.all(picks)).toEqual([[], [], null, null]);
});

describe.each(android ? ["Papers", "Download"] : ["Papers"])("saving to %s", (name) => {
  async function destination() {
    const folder = willPickFolder(name);
    const picked = await pickers.folder();
    expect(picked.label).toBe(name);
    storeIn(folder, NAME, bytes("the user's own"));
    await files.write(`outbox/${NAME}`, bytes("ours"));
    const { save } = name === "Download" ? sharing.downloads : picked;
    const contents = () =>
      Object.fromEntries(
        filesBelow(folder).map((file) => [file, fs.readFileSync(path.join(folder, file), "utf8")]),
      );
    return { save: () => save(`outbox/${NAME}`, "application/pdf"), contents };
  }

  test("overwrites nothing, and gives the name used", async () => {
    const { save, contents } = await destination();
    const [second, third] = [await save(), await save()];
    expect(third).toMatch(/^पावती .* \(\d\)\.pdf$/);
    expect(contents()).toEqual({ [NAME]: "the user's own", [second]: "ours", [third]: "ours" });
    expect(Object.keys(contents())).toHaveLength(3);
  });

  test("leaves no file when the disk fills up", async () => {
    const { save, contents } = await destination();
    disk.free = 2;
    expect(await save().catch(explain)).toEqual(NO_SPACE);
    expect(contents()).toEqual({ [NAME]: "the user's own" });
  });
});

test("a picture is cropped, shrunk and turned, and its clear parts become white", async () => {
  const canvas = createCanvas(1000, 600);
  canvas.getContext("2d").fillRect(200, 200, 200, 200);
  await files.write("ink.png", canvas.encodeSync("png"));
  const crop = { x: 200.4, y: 200, w: 803, h: 400 };
  const size = await images.redraw("ink.png", "out/ink.jpg", {
    crop,
    maxSide: 80,
    turn: 90,
    quality: 0.9,
  });
  expect(size).toEqual({ width: 40, height: 80 });

  const pen = createCanvas(40, 80).getContext("2d");
  pen.drawImage(await loadImage(Buffer.from(await files.read("out/ink.jpg"))), 0, 0);
  const isDark = ([x, y]) => pen.getImageData(x, y, 1, 1).data[0] < 128;
  expect(
    [
      [10, 10],
      [30, 10],
      [10, 70],
      [30, 70],
    ].map(isDark),
  ).toEqual([false, true, false, false]);
  expect(await images.redraw("out/ink.jpg", "same.jpg", { maxSide: 999, quality: 1 })).toEqual(
    size,
  );
  expect(filesBelow(folders.cache)).toEqual([]);

  await files.write("empty.jpg", bytes(""));
  await expect(images.redraw("empty.jpg", "out.jpg", { quality: 1 })).rejects.toBeDefined();
});

test("the database opens, and on iOS both folders are kept out of iCloud", async () => {
  const sql = await phone.openDatabase();
  await sql.exec("CREATE TABLE notes (text)");
  expect(await sql.run("INSERT INTO notes VALUES (?), (?)", ["घर", null])).toBe(2);
  expect(await sql.all("SELECT text FROM notes")).toEqual([{ text: "घर" }, { text: null }]);

  const { calls, results } = blobUtil.ios.excludeFromBackupKey.mock;
  await Promise.all(results.map(({ value }) => value));
  const excluded = calls.map(([folder]) => path.relative(folders.documents, folder)).sort();
  expect(excluded).toEqual(android ? [] : fs.readdirSync(folders.documents));
});

test("the database opens again after a failed start, and names a disk with no room for a journal", async () => {
  await phone.openDatabase();
  const sql = await phone.openDatabase();
  await sql.exec("CREATE TABLE notes (text)");
  disk.free = 0;
  expect(await sql.run("INSERT INTO notes VALUES (1)").catch(explain)).toEqual(NO_SPACE);
});
