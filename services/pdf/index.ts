export { placePicture, type ScanPage, writeScanPdf } from "./write/newPdf";
