// The user's settings: a row each in the database, mirrored in a store that screens can watch.
import { createStore } from "zustand/vanilla";

import { LANGUAGES } from "@/constants/languages";
import { Refusal } from "@/core/jobs";
import { DEFAULT_NAME_PATTERN, patternProblem } from "@/core/names";
import type { Settings } from "@/types/settings";

import { type Context, perApp } from "../context";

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

export async function loadSettings(ctx: Context): Promise<void> {
  const rows = await ctx.db.all<{ key: string; value: string }>("SELECT key, value FROM settings");
  settingsStore(ctx).setState(
    Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)])),
  );
}

export async function changeSettings(ctx: Context, changes: Partial<Settings>): Promise<void> {
  const problem = changes.namePattern === undefined ? null : patternProblem(changes.namePattern);
  if (problem) throw new Refusal(problem.key, problem.values);
  const entries = Object.entries(changes);
  await ctx.db.run(
    `INSERT OR REPLACE INTO settings VALUES ${entries.map(() => "(?, ?)").join()}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
  settingsStore(ctx).setState(changes);
}
