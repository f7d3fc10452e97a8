// Documents and their pages. Paths are relative to the data folder; dates are ISO 8601.
import type { Rect, Rotation } from "./geometry";

export type Language = "hi" | "mr" | "en";

export type OcrState = "none" | "running" | "done" | "failed";

export interface Document {
  id: string;
  name: string;
  docDate: string;
  createdAt: string;
  updatedAt: string;
  source: "scan" | "import";
  filePath: string;
  pageCount: number;
  ocrState: OcrState;
  ocrLanguages: Language[];
  /** All of the document's files: the PDF, the page images and the thumbnail. */
  sizeBytes: number;
  thumbPath: string;
  /** Whether the PDF carries a digital signature. */
  signed: boolean;
  folderId: string | null;
  favourite: boolean;
  /** The index of the page at which the Viewer reopens. */
  lastPage: number;
}

export interface Page {
  id: string;
  documentId: string;
  /** From 0. */
  index: number;
  /** The finished, upright scan; null for an imported page. */
  imagePath: string | null;
  /** The turn that righted a scan, or an imported page's own. Sizes and boxes already include it. */
  rotation: Rotation;
  /** In points, as shown. */
  width: number;
  height: number;
  edited: boolean;
  /** Where the scan lies on the page, in points; null for an imported page. */
  picture: Rect | null;
  /** Whether the page carries the app's footer. */
  footer: boolean;
  /** Whether the scan is kept as one JPEG, as an ID card or a page left on Original is. */
  plain: boolean;
}
