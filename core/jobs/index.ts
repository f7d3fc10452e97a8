export { Cancelled, Refusal, throwIfCancelled } from "./errors";
export { explain } from "./explain";
export { createPacer } from "./pace";
export { createTurns, type Turn } from "./turns";
