// Script n takes a database from user_version n to n + 1. A released script never changes.
import { ANNOTATION_TABLES } from "./schema/annotations";
import { DRAFT_TABLES } from "./schema/draft";
import { LIBRARY_TABLES } from "./schema/library";
import { TEXT_TABLES } from "./schema/text";

export const MIGRATIONS = [LIBRARY_TABLES + DRAFT_TABLES + TEXT_TABLES + ANNOTATION_TABLES];
