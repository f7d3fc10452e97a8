// The backup's layout and records. docs/formats.md describes them.
import * as v from "valibot";

import { MAX_PDF_PAGES, MB } from "@/constants/limits";
import { nameProblem, patternProblem, tidyName } from "@/core/names";
import { box, count, date, language, oneOrMore, positive, rotation } from "@/core/schemas";

import { annotationSchema } from "../annotations";

export const FORMAT = 1;

export const MANIFEST = "tipan/backup.json";

/** No record is larger, so that each can be parsed in memory. */
export const MAX_RECORD_BYTES = 20 * MB;

/** Where the files of the backup's nth document lie, apart from its PDF. */
export function placesOf(nth: number) {
  const folder = `tipan/${nth + 1}`;
  return {
    record: `${folder}/document.json`,
    contents: `${folder}/pages.jsonl`,
    thumbnail: `${folder}/thumbnail.jpg`,
    image: (index: number) => `${folder}/page-${index + 1}.jpg`,
  };
}

const id = v.pipe(v.string(), v.uuid());
const name = v.pipe(
  v.string(),
  v.check((text) => tidyName(text) !== "" && nameProblem(text) === null),
);
const [, , placedInk] = annotationSchema.options;

/** What every release writes, so that a newer backup can be told from a foreign file. */
export const stampSchema = v.object({
  app: v.literal("tipan"),
  format: v.pipe(count, v.minValue(1)),
});

/** The lock and the reminder's dates belong to one phone, and stay behind. */
export const preferencesSchema = v.partial(
  v.object({
    theme: v.picklist(["system", "light", "dark"]),
    reduceMotion: v.nullable(v.boolean()),
    footerLink: v.boolean(),
    remindersOn: v.boolean(),
    defaultLangs: oneOrMore(language),
    namePattern: v.pipe(
      v.string(),
      v.check((pattern) => patternProblem(pattern) === null),
    ),
    language: v.nullable(language),
    sortBy: v.picklist(["date", "name"]),
    layout: v.picklist(["list", "grid"]),
  }),
);

export const manifestSchema = v.object({
  ...stampSchema.entries,
  createdAt: date,
  documents: count,
  folders: v.array(v.object({ id, name })),
  preferences: preferencesSchema,
  signature: v.nullable(v.omit(placedInk, ["id", "pageId", "createdAt"])),
});

const pageSchema = v.object({
  rotation,
  width: positive,
  height: positive,
  edited: v.boolean(),
  picture: v.nullable(box),
  footer: v.boolean(),
  plain: v.boolean(),
  hasImage: v.boolean(),
  /** The length of the page's line in pages.jsonl. */
  contentBytes: v.pipe(count, v.maxValue(MAX_RECORD_BYTES)),
});

export const recordSchema = v.object({
  pdf: v.string(),
  hasThumbnail: v.boolean(),
  facts: v.object({
    id,
    name,
    docDate: date,
    createdAt: date,
    updatedAt: date,
    source: v.picklist(["scan", "import"]),
    ocrState: v.picklist(["none", "running", "done", "failed"]),
    ocrLanguages: v.array(language),
    signed: v.boolean(),
    folderId: v.nullable(id),
    favourite: v.boolean(),
    lastPage: count,
  }),
  pages: v.pipe(oneOrMore(pageSchema), v.maxLength(MAX_PDF_PAGES)),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
export type DocumentRecord = v.InferOutput<typeof recordSchema>;
