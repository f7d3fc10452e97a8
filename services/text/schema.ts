// Checks a page's text that comes from outside, as in a backup.
import { z } from "zod";

import { LANGUAGES } from "@/constants/languages";
import { ROTATIONS } from "@/core/geometry/turns";
import type { PageTextRecord } from "@/types/text";

const box = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });

const lines = z.array(
  z.object({
    words: z.array(z.object({ text: z.string(), box })),
    turn: z.literal(ROTATIONS).optional(),
  }),
);

const paragraph = z.object({
  lang: z.enum(LANGUAGES),
  confidence: z.number().min(0).max(1),
  lines,
});

export const pageTextSchema: z.ZodType<PageTextRecord | null> = z
  .object({
    layer: lines,
    sound: z.boolean(),
    recognised: z.array(paragraph).nullable(),
    correction: z.object({ text: z.string(), lines }).nullable(),
  })
  .nullable();
