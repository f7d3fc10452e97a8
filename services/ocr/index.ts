import type { Context } from "../context";

export async function resumeReading(_ctx: Context): Promise<void> {}
