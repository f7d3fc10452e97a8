// Chooses the words for any error. Its own text is never shown, as it may quote a document.
import type { Message } from "@/types/messages";

import { Refusal } from "./errors";

/** Drivers report these only as text: POSIX's ENOSPC, SQLite's SQLITE_FULL and the web's quota. */
const NO_SPACE = /ENOSPC|No space left|disk is full|QuotaExceeded/i;

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. */
const DAMAGED = /disk image is malformed|malformed database|not a database/i;

export function explain(error: unknown): Message {
  if (error instanceof Refusal) return { key: error.key, values: error.values };
  if (NO_SPACE.test(String(error))) return { key: "errors.noSpace" };
  if (DAMAGED.test(String(error))) return { key: "errors.damagedLibrary" };
  return { key: "errors.unexpected" };
}
