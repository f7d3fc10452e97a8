export { applyChange, type Change, newAnnotation, storeChange } from "./change";
export { createMarkHistory, type MarkHistory, type Marks } from "./history";
export { layOutNote } from "./notes";
export { annotationsOfDocument, annotationsOfPage, putAnnotations } from "./records";
export { annotationSchema } from "./schema";
export { forgetSignature, keepSignature, keptSignature } from "./signature";
