// Opens the library, and finishes or undoes whatever the last run left cut short.
import { FOLDERS } from "@/constants/files";
import { createEngine } from "@/engine/client";
import type { Device } from "@/types/device";

import type { Context } from "../context";
import { openDatabase } from "../database";
import { resumeDraft } from "../draft";
import { speak } from "../language";
import { resumeReading } from "../ocr";
import { keepReminders } from "../reminders";
import { getSettings, loadSettings, settingsStore } from "../settings";
import { clearCopies, sweepLooseFiles } from "../storage";

function followLanguage(ctx: Context): void {
  const follow = () => speak(ctx.device.system, getSettings(ctx).language);
  follow();
  settingsStore(ctx).subscribe(follow);
  ctx.device.system.onForegroundChange(follow);
}

export async function startUp(device: Device): Promise<Context> {
  const { files, system } = device;
  speak(system, null);
  // No file is touched until the database has been read.
  const db = await openDatabase(await device.openDatabase());
  const engine = createEngine({ host: device.engine, files, inForeground: system.inForeground });
  const ctx = { device, db, files, engine };

  await loadSettings(ctx);
  followLanguage(ctx);
  await sweepLooseFiles(ctx);
  await Promise.allSettled([files.remove(FOLDERS.scratch), clearCopies(ctx)]);
  await resumeDraft(ctx);
  await resumeReading(ctx);
  keepReminders(ctx);
  return ctx;
}
