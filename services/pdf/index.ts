export type { ReadyMark } from "./draw/marks";
export { type Extract, openExtract, type PicturePage, picturesOnly } from "./extract/extract";
export { ifSound } from "./read/parser";
export { appendAdditions } from "./update/append";
export { placePicture, writeScanPdf } from "./write/newPdf";
export { stampDate } from "./update/stampDate";
