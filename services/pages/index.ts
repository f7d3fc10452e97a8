export { extractPages, mergeDocuments, rearrangeDocument } from "./jobs";
export { isCardSheet } from "./placing";
export { isRedrawn, type Planned } from "./sources";
export { warningsFor } from "./warnings";
