// What an annotation from outside the app, such as one in a backup, must look like.
import { z } from "zod";

import { FONT_SIZE } from "@/constants/limits";
import { ROTATIONS } from "@/core/geometry/turns";
import type { Annotation } from "@/types/annotations";

const point = z.object({ x: z.number(), y: z.number() });
const rect = point.extend({ w: z.number().nonnegative(), h: z.number().nonnegative() });

const placed = z.object({
  id: z.string(),
  pageId: z.string(),
  createdAt: z.iso.datetime(),
  rects: z.array(rect).length(1),
  color: z.string().regex(/^#[\dA-F]{6}$/i),
  turn: z.literal(ROTATIONS).optional(),
});

export const annotationSchema = z.discriminatedUnion("kind", [
  placed.extend({ kind: z.enum(["highlight", "underline"]), rects: z.array(rect).min(1) }),
  placed.extend({
    kind: z.literal("text"),
    text: z.string(),
    fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max),
  }),
  placed.extend({
    kind: z.enum(["pen", "signature"]),
    ink: z.object({ strokes: z.array(z.array(point).min(1)), width: z.number().positive() }),
  }),
]) satisfies z.ZodType<Annotation>;
