// Keeps the pending notifications in step with the settings, the last scan and the permission.
import { createStore } from "zustand/vanilla";

import { createTurns } from "@/core/jobs";
import type { PermissionState } from "@/types/device";
import type { Settings } from "@/types/settings";

import { type Context, perApp } from "../context";
import { i18n } from "../language";
import { changeSettings, getSettings, settingsStore } from "../settings";
import { reminderDates } from "./dates";

const WATCHED: (keyof Settings)[] = ["remindersOn", "lastScanAt", "language"];

/** Null until the phone has answered. */
export const notificationPermission = perApp(() => createStore<PermissionState | null>(() => null));

const scheduler = perApp(() => ({ takeTurn: createTurns(), plan: "" }));

function reschedule(ctx: Context): Promise<void> {
  const state = scheduler(ctx);
  const { notifications } = ctx.device;
  return state.takeTurn(async () => {
    const permission = await notifications.permission.state();
    notificationPermission(ctx).setState(permission);
    const now = new Date();
    const { remindersOn, lastScanAt, ...settings } = getSettings(ctx);
    const installedAt = settings.installedAt ?? now.toISOString();
    const wanted = remindersOn && permission === "granted";
    const dates = wanted ? reminderDates(new Date(lastScanAt ?? installedAt), now) : [];
    const notice = {
      title: i18n.t("settings.reminder.title"),
      body: i18n.t("settings.reminder.body"),
      channel: i18n.t("settings.reminders"),
    };
    const plan = JSON.stringify([dates[0], notice]);
    if (plan === state.plan) return;

    state.plan = "";
    await notifications.cancelAll();
    const ids = [];
    for (const date of dates) ids.push(await notifications.schedule(notice, date));
    await changeSettings(ctx, { installedAt, reminderId: ids[0] ?? null });
    state.plan = plan;
  });
}

export async function allowNotifications(ctx: Context): Promise<void> {
  const { permission } = ctx.device.notifications;
  if ((await permission.state()) === "undecided") await permission.request();
  await changeSettings(ctx, { askedToNotify: true });
  await reschedule(ctx);
}

export async function switchReminders(ctx: Context, remindersOn: boolean): Promise<void> {
  await changeSettings(ctx, { remindersOn });
  await (remindersOn ? allowNotifications(ctx) : reschedule(ctx));
}

/** Nobody waits for this work, and the next return to the app tries it again. */
function unattended(work: Promise<void>): void {
  work.catch(() => {});
}

/** Asks for the permission once the user has something to be reminded of: a first document. */
function askAfterFirstDocument(ctx: Context): void {
  const stop = ctx.db.onChange((tables) => {
    const { askedToNotify, remindersOn } = getSettings(ctx);
    if (!tables.has("pages") || askedToNotify || !remindersOn) return;
    stop();
    unattended(allowNotifications(ctx));
  });
}

export function keepReminders(ctx: Context): void {
  const follow = () => unattended(reschedule(ctx));
  settingsStore(ctx).subscribe(
    (now, before) => WATCHED.some((key) => now[key] !== before[key]) && follow(),
  );
  ctx.device.system.onForegroundChange((inForeground) => inForeground && follow());
  askAfterFirstDocument(ctx);
  follow();
}
