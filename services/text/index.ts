export { movePageText } from "@/core/text/readings";

export { headingOf } from "./heading";
export { correctionProblem, correctPage, plainDocument, plainPage, writeTextFile } from "./plain";
export {
  countUnread,
  hiddenLines,
  pagesWithHiddenText,
  readPageText,
  shownLines,
  writePageText,
} from "./records";
export { pageTextSchema } from "./schema";

/** The tables to watch, for a screen that shows a page's text. */
export const TEXT_TABLES = ["pages", "pageTexts"];
