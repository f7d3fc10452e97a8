export { documentIds, getDocument, getPages, storageUsed, updateDocument } from "./records";
export { deleteAllDocuments, deleteDocuments } from "./remove";
export {
  addDocument,
  type Edition,
  type NewDocument,
  type NewPage,
  rebuildDocument,
} from "./store";
