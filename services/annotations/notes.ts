// Gives a typed note its box on the page, or refuses one that the export could not show whole.
import { fitsOn, roomForNote } from "@/core/annotations";
import { Refusal } from "@/core/jobs";
import type { TextMark } from "@/types/annotations";
import type { Size } from "@/types/geometry";

import type { Context } from "../context";

/** About a page of print. Every letter is an outline that is drawn anew on each frame. */
const MAX_NOTE_LENGTH = 2000;

export async function layOutNote<Note extends TextMark>(
  { engine }: Context,
  note: Note,
  page: Size,
  signal?: AbortSignal,
): Promise<Note> {
  const text = note.text.replace(/\r\n?/g, "\n").replace(/\t/g, " ").trimEnd().normalize("NFC");
  if (text.length > MAX_NOTE_LENGTH) {
    throw new Refusal("viewer.note.tooLong", { limit: MAX_NOTE_LENGTH });
  }
  const { width, boxFor } = roomForNote(note, page);
  const input = { text, fontSize: note.fontSize, width };
  const shaped = await engine.call("shapeText", input, { priority: "screen", signal });
  if (shaped.missing.length > 0) {
    throw new Refusal("viewer.note.missing", { characters: shaped.missing.join(" ") });
  }
  const laidOut = { ...note, text, rects: [boxFor(shaped)] };
  if (!fitsOn(laidOut, page)) throw new Refusal("viewer.note.tooLarge");
  return laidOut;
}
