export { type Commit, commitAndDrop, sweepLooseFiles, writeThenCommit } from "./looseFiles";
export { fileSize } from "./size";
export { requireSpace } from "./space";
export { clearCopies, moveToOutbox, withScratch } from "./temporary";
