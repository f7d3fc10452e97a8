// The user's settings: a row each in the database, mirrored in a store that screens can watch.
import { createStore } from "zustand/vanilla";

import { LANGUAGES } from "@/constants/languages";
import { Refusal } from "@/core/jobs";
import { DEFAULT_NAME_PATTERN, patternProblem } from "@/core/names";
import type { Settings } from "@/types/settings";

import { type Context, perApp } from "../context";
import type { Queries } from "../database";

const DEFAULTS: Settings = {
  theme: "system",
  reduceMotion: null,
  footerLink: true,
  remindersOn: true,
  defaultLangs: LANGUAGES,
  namePattern: DEFAULT_NAME_PATTERN,
  lastScanAt: null,
  reminderId: null,
  language: null,
  askedToNotify: false,
  installedAt: null,
  lastBackupAt: null,
  appLock: false,
  sortBy: "date",
  layout: "list",
};

export const settingsStore = perApp(() => createStore<Settings>(() => DEFAULTS));

export function getSettings(ctx: Context): Settings {
  return settingsStore(ctx).getState();
}

/** Only those that have been set, without the defaults. */
export async function chosenSettings(db: Queries): Promise<Partial<Settings>> {
  const rows = await db.all<{ key: string; value: string }>("SELECT key, value FROM settings");
  return Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)]));
}

export async function loadSettings(ctx: Context): Promise<void> {
  settingsStore(ctx).setState(await chosenSettings(ctx.db));
}

export async function changeSettings(ctx: Context, changes: Partial<Settings>): Promise<void> {
  const problem = changes.namePattern === undefined ? null : patternProblem(changes.namePattern);
  if (problem) throw new Refusal(problem.key, problem.values);
  const rows = Object.entries(changes).map(([key, value]) => [key, JSON.stringify(value)]);
  await ctx.db.run(
    "INSERT OR REPLACE INTO settings SELECT value ->> 0, value ->> 1 FROM json_each(?)",
    [JSON.stringify(rows)],
  );
  settingsStore(ctx).setState(changes);
}
