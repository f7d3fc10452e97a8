// The parts that the checks of outside data, such as a backup's, are made of.
import * as v from "valibot";

import { LANGUAGES } from "@/constants/languages";

import { ROTATIONS } from "../geometry/turns";

const finite = v.pipe(v.number(), v.finite());

export const positive = v.pipe(finite, v.gtValue(0));
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const point = v.object({ x: finite, y: finite });
export const box = v.object({ ...point.entries, w: finite, h: finite });
export const rotation = v.picklist(ROTATIONS);
export const language = v.picklist(LANGUAGES);

/** ISO 8601 allows a few forms that Date cannot read. */
export const date = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const oneOrMore = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.nonEmpty());
