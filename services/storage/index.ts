export { type Commit, commitAndDrop, sweepLooseFiles, writeThenCommit } from "./looseFiles";
export { requireSpace } from "./space";
export { clearCopies, moveToOutbox, withScratch } from "./temporary";
