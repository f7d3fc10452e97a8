export { type Change, newAnnotation, storeChange } from "./change";
export { annotationsOfDocument, annotationsOfPage, putAnnotations } from "./records";
export { annotationSchema } from "./schema";
