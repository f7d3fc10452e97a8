export { type Entry, listZip } from "./directory";
export { extractEntry } from "./extract";
export { MAX_ARCHIVE_BYTES, type NewEntry, writeZip } from "./write";
