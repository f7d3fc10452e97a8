export { listZip } from "./directory";
export { extractEntry } from "./extract";
export { type NewEntry, writeZip } from "./write";
