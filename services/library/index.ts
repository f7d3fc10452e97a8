export { getDocument, getPages, updateDocument } from "./records";
export { deleteDocuments } from "./remove";
export {
  addDocument,
  type Edition,
  type NewDocument,
  type NewPage,
  rebuildDocument,
} from "./store";
