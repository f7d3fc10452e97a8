import type { Context } from "../context";

export async function resumeDraft(_ctx: Context): Promise<void> {}
