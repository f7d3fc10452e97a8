export type { ReadyMark } from "./draw/marks";
export { type Composed, composePdf, type PicturePage } from "./extract/compose";
export { type Original, readOriginals } from "./extract/originals";
export { ifSound } from "./read/parser";
export { appendAdditions } from "./update/append";
export { writeMended } from "./update/mend";
export { placePicture, writeScanPdf } from "./write/newPdf";
