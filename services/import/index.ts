export { importPdf } from "./importPdf";
