export { Cancelled, Refusal, throwIfCancelled } from "./errors";
export { explain } from "./explain";
export { createPacer } from "./pace";
export { stageOf } from "./stage";
export { createTurns, type Turn } from "./turns";
