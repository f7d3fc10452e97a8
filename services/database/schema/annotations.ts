export const ANNOTATION_TABLES = ``;
