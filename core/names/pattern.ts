// Automatic names. A pattern is plain text in which yyyy, MM, dd and their kin stand for the date.
import { lightFormat } from "date-fns/lightFormat";

import type { Message } from "@/types/messages";

import { nameProblem, tidyName } from "./rules";

export const DEFAULT_NAME_PATTERN = "Scan yyyy-MM-dd HH.mm";

const FIELD = /yyyy|YYYY|yy|YY|MM|dd|DD|HH|hh|mm|ss/g;

/** People type YYYY and DD as often as yyyy and dd, and mean the same. */
function fill(field: string, date: Date): string {
  return lightFormat(date, /[YD]/.test(field) ? field.toLowerCase() : field);
}

/** Only a word made wholly of fields is filled in, so "Address" and "Summary" keep their letters. */
export function autoName(pattern: string, date: Date): string {
  return tidyName(pattern).replace(/[A-Za-z]+/g, (word) =>
    word.replace(FIELD, "") === "" ? word.replace(FIELD, (field) => fill(field, date)) : word,
  );
}

/** A field is as long as what fills it, so a pattern that is a sound name gives sound names. */
export function patternProblem(pattern: string): Message | null {
  return tidyName(pattern) === "" ? { key: "names.emptyPattern" } : nameProblem(pattern);
}
