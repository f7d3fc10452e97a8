export { importPdfs } from "./batch";
export { importPdf } from "./importPdf";
export { sortReceived } from "./received";
