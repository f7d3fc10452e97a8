// A device for tests: real storage and the real engine, fixed text, and a record of what left it.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { startUp } from "@/services/startup";

import { nodeEngine } from "./engine";
import { createRun } from "./run";
import { nodeFiles, nodeImages, nodeSql, picked } from "./storage";

const cleanUps = [];

afterAll(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

/** What a recogniser gives for these lines, set 40 px apart in 20 px letters. */
export function recognised(lines, { confidence = 0.9, angle = 0, left = 100, top = 100 } = {}) {
  const wordsOf = (line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      box: { x: left + 20 * index, y: top + 40 * row, w: 20 * text.length, h: 30 },
    }));
  return [{ lines: lines.map((line, row) => ({ words: wordsOf(line, row), confidence, angle })) }];
}

export const sample = (name) => picked(path.resolve("dev/public/samples", name));

const allowed = () => ({
  state: jest.fn(async () => "granted"),
  request: jest.fn(async () => "granted"),
});
const listening = () => jest.fn(() => () => {});

export function testDevice() {
  const home = fs.mkdtempSync(path.join(tmpdir(), "tipan-"));
  const root = path.join(home, "data");
  fs.mkdirSync(root);
  const [sql, files, engine] = [nodeSql(), nodeFiles(root), nodeEngine(root)];
  cleanUps.push(() => {
    engine.kill();
    fs.rmSync(home, { recursive: true, force: true });
  });

  const outsidePath = (name) => path.join(fs.mkdtempSync(path.join(home, "outside-")), name);
  /** Absolute paths of copies of all that was shared or saved. */
  const sent = [];
  async function send(file) {
    sent.push(outsidePath(path.basename(file)));
    fs.copyFileSync(path.join(root, file), sent.at(-1));
    return path.basename(file);
  }
  const pending = [];

  return {
    root,
    sql,
    sent,
    pending,
    /** Makes a file outside the app, as a picker would give it. */
    outside(name, bytes, mimeType) {
      const file = outsidePath(name);
      fs.writeFileSync(file, bytes);
      return picked(file, mimeType);
    },

    openDatabase: async () => sql,
    files,
    images: nodeImages(files),
    engine,
    recogniser: { read: jest.fn(async () => recognised(["Tax invoice", "क्षेत्र किंमत"])) },
    camera: { permission: allowed(), Preview: () => null },
    Reader: null,
    pickers: {
      photos: jest.fn(),
      pdfs: jest.fn(),
      archive: jest.fn(),
      folder: jest.fn(async () => ({ label: "Papers", save: send })),
    },
    sharing: {
      send: jest.fn(send),
      downloads: { label: "Downloads", save: jest.fn(send) },
      onReceive: listening(),
    },
    notifications: {
      permission: allowed(),
      schedule: async (notice, at) => String(pending.push({ ...notice, at })),
      cancelAll: async () => void pending.splice(0),
      onTap: listening(),
    },
    lock: {
      available: jest.fn(async () => true),
      unlock: jest.fn(async () => true),
      hideFromSwitcher: jest.fn(),
    },
    system: {
      version: "1.0.0",
      appLink: "https://play.google.com/store/apps/details?id=app.tipan",
      newId: randomUUID,
      languages: () => ["en"],
      openSettings: jest.fn(),
      keepAwake: listening(),
      offThread: async (worklet, ...values) => worklet(...values),
      inForeground: () => true,
      onForegroundChange: listening(),
      onBack: listening(),
    },
  };
}

const runs = new WeakMap();

/** Starts the app's services. */
export async function startApp(device = testDevice()) {
  const run = createRun(device);
  cleanUps.push(run.cutOff);
  const ctx = await startUp(run.device);
  runs.set(ctx, { device, end: run.end });
  return ctx;
}

/** Kills the app wherever its work has got to, and starts it again on the same storage. */
export async function restartApp(ctx) {
  const { device, end } = runs.get(ctx);
  await end();
  return startApp(device);
}
