// What an annotation from outside the app, such as one in a backup, must look like.
import * as v from "valibot";

import { FONT_SIZE } from "@/constants/limits";
import { box, count, date, oneOrMore, point, positive, rotation } from "@/core/schemas";
import type { Annotation } from "@/types/annotations";

const rect = v.pipe(
  box,
  v.check(({ w, h }) => w >= 0 && h >= 0),
);

const placed = {
  id: v.string(),
  pageId: v.string(),
  createdAt: date,
  rects: v.pipe(v.array(rect), v.length(1)),
  color: v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i)),
  turn: v.optional(rotation),
};

export const annotationSchema = v.variant("kind", [
  v.object({ ...placed, kind: v.picklist(["highlight", "underline"]), rects: oneOrMore(rect) }),
  v.object({
    ...placed,
    kind: v.literal("text"),
    text: v.string(),
    fontSize: v.pipe(count, v.minValue(FONT_SIZE.min), v.maxValue(FONT_SIZE.max)),
  }),
  v.object({
    ...placed,
    kind: v.picklist(["pen", "signature"]),
    ink: v.object({ strokes: v.array(oneOrMore(point)), width: positive }),
  }),
]) satisfies v.GenericSchema<unknown, Annotation>;
