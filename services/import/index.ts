export { importPdfs, sortReceived } from "./batch";
export { importPdf } from "./importPdf";
