export { duplicateDocument } from "./duplicate";
export { deleteFolder, type Folder, listFolders, moveDocuments, saveFolder } from "./folders";
export { anySigned, countDocuments, type Entry, listDocuments, type Shelf } from "./lists";
export { renameDocument } from "./rename";
