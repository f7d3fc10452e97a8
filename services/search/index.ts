export { searchDocument } from "./document";
export { excerptAt, searchLibrary } from "./library";
export { canSearch } from "./lookup";

/** The tables to watch, for a screen that shows what a search found. */
export const SEARCH_TABLES = ["documents", "pages", "pageTexts"];
