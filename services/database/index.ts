export type { Database, Queries } from "./database";
export { openDatabase } from "./open";
export { defineTable } from "./table";
