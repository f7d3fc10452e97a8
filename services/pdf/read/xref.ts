// Finds objects through tables (7.5.4), streams (7.5.8) and hybrids of the two (7.5.8.4).
// An entry is parsed only when it is asked for.
import { arrayAsString, type PDFDict, sum } from "pdf-lib";

import { Unsound } from "./parser";
import { objectAt, type Source, StoredStream } from "./source";
import { decodedData } from "./streams";
import { dictOf, entry, itemsOf, numberOf } from "./values";
import type { Tail } from "../write/writer";

/** At an offset of the file, or packed in the object stream of a number. */
type Place = { offset: number } | { pack: number } | "free";

/** Entries for consecutive objects, beginning at `start`. */
interface Run {
  first: number;
  count: number;
  start: number;
}

interface Section {
  kind: Tail["xref"]["kind"];
  trailer: PDFDict;
  runs: Run[];
  find(number: number): Promise<Place | undefined>;
}

const TABLE_ENTRY_BYTES = 20;
/** Readers look this far back from the end for the last section's offset. */
const TAIL_BYTES = 1024;
/** Annex C's limit. */
const MAX_OBJECTS = 8_388_607;

function entryStart(runs: Run[], number: number, width: number): number | undefined {
  const run = runs.find(({ first, count }) => number >= first && number < first + count);
  return run && run.start + (number - run.first) * width;
}

async function readStream(source: Source, offset: number): Promise<Section> {
  const { value } = await objectAt(source, offset);
  const numbers = (key: string) => itemsOf(entry(value, key)).map(numberOf);
  const widths = numbers("W");
  const sound = widths.length === 3 && widths.every((width) => width >= 0 && width <= 8);
  if (!(value instanceof StoredStream) || !sound) throw new Unsound();

  const data = await decodedData(source, value);
  const index = entry(value, "Index") ? numbers("Index") : [0, numberOf(entry(value, "Size"))];
  const runs: Run[] = [];
  let end = 0;
  for (let at = 0; at < index.length; at += 2) {
    runs.push({ first: index[at], count: index[at + 1], start: end });
    end += index[at + 1] * sum(widths);
  }
  if (!(end <= data.length)) throw new Unsound();

  async function find(number: number): Promise<Place | undefined> {
    const start = entryStart(runs, number, sum(widths));
    if (start === undefined) return undefined;
    const field = (from: number, width: number) =>
      data.subarray(from, from + width).reduce((total, byte) => total * 256 + byte, 0);
    // Table 17: where the first field is left out, every entry is an offset.
    const type = widths[0] === 0 ? 1 : field(start, widths[0]);
    const where = field(start + widths[0], widths[1]);
    if (type === 1) return { offset: where };
    return type === 2 ? { pack: where } : "free";
  }
  return { kind: "stream", trailer: value.dict, runs, find };
}

async function readTable(source: Source, offset: number): Promise<Section> {
  const runs: Run[] = [];
  let at = offset;
  while (!(await source.parse(at, (parser) => parser.keyword("trailer")))) {
    const run = await source.parse(at, (parser) => ({
      first: parser.integer(),
      count: parser.integer(),
      start: at + parser.skipSpace(),
    }));
    runs.push(run);
    at = run.start + run.count * TABLE_ENTRY_BYTES;
  }
  const trailer = await source.parse(
    at,
    (parser) => parser.keyword("trailer") && dictOf(parser.parseObject()),
  );
  if (!trailer) throw new Unsound();
  const hiddenAt = entry(trailer, "XRefStm");
  const hidden = hiddenAt && (await readStream(source, numberOf(hiddenAt)));

  async function find(number: number): Promise<Place | undefined> {
    const start = entryStart(runs, number, TABLE_ENTRY_BYTES);
    if (start === undefined) return hidden?.find(number);
    const line = arrayAsString(await source.read(start, TABLE_ENTRY_BYTES));
    const [, where, use] = /^(\d{10}) \d{5} ([nf])\s\s$/.exec(line) ?? [];
    if (!use) throw new Unsound();
    // Quartz lists the objects that it has dropped as in use, at offset 0.
    if (use === "n" && Number(where) > 0) return { offset: Number(where) };
    // 7.5.8.4: a hybrid's table calls its packed objects free.
    return (await hidden?.find(number)) ?? "free";
  }
  return { kind: "table", trailer, runs: [...runs, ...(hidden?.runs ?? [])], find };
}

/** The newest first. */
async function readSections(source: Source, last: number): Promise<Section[]> {
  const sections = new Map<number, Section>();
  // Some writers give a Prev of 0 for none.
  for (let at = last; at; at = numberOf(entry(sections.get(at)?.trailer, "Prev"))) {
    if (sections.has(at)) throw new Unsound();
    const skip = await source.parse(at, (parser) => parser.keyword("xref") && parser.offset());
    sections.set(at, await (skip ? readTable(source, at + skip) : readStream(source, at)));
  }
  return [...sections.values()];
}

export async function readXref(source: Source) {
  // 7.5.2: with bytes before the header, readers disagree on where offsets count from.
  if (arrayAsString(await source.read(0, 5)) !== "%PDF-") throw new Unsound();
  const end = await source.read(Math.max(0, source.length - TAIL_BYTES), TAIL_BYTES);
  const offset = Number(/^[^]*startxref\s+(\d+)/.exec(arrayAsString(end))?.[1]);
  const sections = await readSections(source, offset);
  if (sections.length === 0 || sections.some(({ trailer }) => entry(trailer, "Encrypt"))) {
    throw new Unsound();
  }

  const [{ trailer, kind }] = sections;
  // Table 15: a Size that is too small would give new objects the numbers of old ones.
  const size = sections
    .flatMap(({ runs }) => runs)
    .reduce((most, run) => Math.max(most, run.first + run.count), numberOf(entry(trailer, "Size")));
  if (!Number.isInteger(size) || size > MAX_OBJECTS) throw new Unsound();

  return {
    trailer,
    tail: { length: source.length, size, xref: { offset, kind } },
    async find(number: number): Promise<Place> {
      for (const section of sections) {
        const place = await section.find(number);
        if (place) return place;
      }
      return "free";
    },
  };
}
