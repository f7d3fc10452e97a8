// A choice of pages as people type it: "1-3, 5", "2 4 6", "3 to 7", "२ ते ४", or "5-" for the rest.
import { plainly, type Understood } from "./plain";

/** Indexes from 0, in the document's order and each once. Nothing typed means every page. */
export function readPages(typed: string, count: number): Understood<number[]> {
  const items = plainly(typed)
    .replace(/pages?|पेज|पाने|पान|and|और|आणि|तक|\.$/g, " ")
    .replace(/ *(-+|\.{2,}|to|से|ते) */g, "-")
    .split(/[ ,;&+]+/)
    .filter(Boolean);
  const spans: number[][] = [];
  for (const item of items) {
    const [, first, dash, last] = /^(\d+)(-(\d*))?$/.exec(item) ?? [];
    if (!first) return { problem: { key: "export.badPages" } };
    const ends = [first, dash ? last || count : first].map(Number).sort((a, b) => a - b);
    if (ends[0] < 1 || ends[1] > count)
      return { problem: { key: "export.noSuchPage", values: { count } } };
    spans.push(ends);
  }
  const all = Array.from({ length: count }, (_, index) => index);
  if (plainly(typed) === "") return { value: all };
  if (spans.length === 0) return { problem: { key: "export.badPages" } };
  return {
    value: all.filter((index) => spans.some(([from, to]) => from <= index + 1 && index < to)),
  };
}
