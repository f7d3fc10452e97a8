// The backup's layout and records. docs/formats.md describes them.
import { z } from "zod";

import { LANGUAGES } from "@/constants/languages";
import { MAX_PDF_PAGES, MB } from "@/constants/limits";
import { ROTATIONS } from "@/core/geometry/turns";
import { nameProblem, patternProblem, tidyName } from "@/core/names";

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

const date = z.iso.datetime({ offset: true });
const count = z.int().nonnegative();
const name = z.string().refine((text) => tidyName(text) !== "" && nameProblem(text) === null);
const language = z.enum(LANGUAGES);
const [, , placedInk] = annotationSchema.options;

/** What every release writes, so that a newer backup can be told from a foreign file. */
export const stampSchema = z.object({ app: z.literal("tipan"), format: z.int().positive() });

/** The lock and the reminder's dates belong to one phone, and stay behind. */
export const preferencesSchema = z
  .object({
    theme: z.enum(["system", "light", "dark"]),
    reduceMotion: z.boolean().nullable(),
    footerLink: z.boolean(),
    remindersOn: z.boolean(),
    defaultLangs: z.array(language).min(1),
    namePattern: z.string().refine((pattern) => patternProblem(pattern) === null),
    language: language.nullable(),
    sortBy: z.enum(["date", "name"]),
    layout: z.enum(["list", "grid"]),
  })
  .partial();

export const manifestSchema = stampSchema.extend({
  createdAt: date,
  documents: count,
  folders: z.array(z.object({ id: z.uuid(), name })),
  preferences: preferencesSchema,
  signature: placedInk.omit({ id: true, pageId: true, createdAt: true }).nullable(),
});

const pageSchema = z.object({
  rotation: z.literal(ROTATIONS),
  width: z.number().positive(),
  height: z.number().positive(),
  edited: z.boolean(),
  picture: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }).nullable(),
  footer: z.boolean(),
  plain: z.boolean(),
  hasImage: z.boolean(),
  /** The length of the page's line in pages.jsonl. */
  contentBytes: count.max(MAX_RECORD_BYTES),
});

export const recordSchema = z.object({
  pdf: z.string(),
  hasThumbnail: z.boolean(),
  facts: z.object({
    id: z.uuid(),
    name,
    docDate: date,
    createdAt: date,
    updatedAt: date,
    source: z.enum(["scan", "import"]),
    ocrState: z.enum(["none", "running", "done", "failed"]),
    ocrLanguages: z.array(language),
    signed: z.boolean(),
    folderId: z.uuid().nullable(),
    favourite: z.boolean(),
    lastPage: count,
  }),
  pages: z.array(pageSchema).min(1).max(MAX_PDF_PAGES),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type DocumentRecord = z.infer<typeof recordSchema>;
