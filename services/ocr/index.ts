export { forgetReadings, isReadAhead, passReadingOn, readAhead } from "./ahead";
export { failureStore, readFirst, readingStore, whenRead } from "./progress";
export { queueReading } from "./queue";
export { resumeReading, stopReading } from "./reader";
export { continueReading, languagesOf, readDocument, readPageAgain } from "./requests";
export { findUprightTurn } from "./upright";
