import type { Context } from "../context";

export async function keepReminders(_ctx: Context): Promise<void> {}
