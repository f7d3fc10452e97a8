// Checks a page's text that comes from outside, as in a backup.
import * as v from "valibot";

import { box, language, rotation } from "@/core/schemas";
import type { PageTextRecord } from "@/types/text";

const lines = v.array(
  v.object({ words: v.array(v.object({ text: v.string(), box })), turn: v.optional(rotation) }),
);

const paragraph = v.object({
  lang: language,
  confidence: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  lines,
});

export const pageTextSchema: v.GenericSchema<unknown, PageTextRecord | null> = v.nullable(
  v.object({
    layer: lines,
    sound: v.boolean(),
    recognised: v.nullable(v.array(paragraph)),
    correction: v.nullable(v.object({ text: v.string(), lines })),
  }),
);
