// The app lock. It asks the phone who is holding it, and encrypts nothing.
import { Refusal } from "@/core/jobs";

import type { Context } from "../context";
import { i18n } from "../language";
import { changeSettings } from "../settings";
import type { Gate } from "./gate";

export { type Gate, startBehindGate } from "./gate";

/** A phone whose passcode has been removed has nothing to ask for, and must not lock its owner out. */
async function isOwner({ device: { lock } }: Context): Promise<boolean> {
  return !(await lock.available()) || lock.unlock(i18n.t("lock.prompt"));
}

export async function unlock(ctx: Context, gate: Gate): Promise<boolean> {
  const allowed = await isOwner(ctx);
  if (allowed) gate.setState({ locked: false });
  return allowed;
}

/** Asks first either way: to prove that the lock opens, and so that only the owner removes it. */
export async function switchLock(ctx: Context, appLock: boolean): Promise<void> {
  if (appLock && !(await ctx.device.lock.available())) throw new Refusal("lock.noPasscode");
  if (await isOwner(ctx)) await changeSettings(ctx, { appLock });
}
