export { lineScore } from "@/core/text/plausible";

export { failureStore, readFirst, readingStore, whenRead } from "./progress";
export { queueReading } from "./queue";
export { resumeReading, stopReading } from "./reader";
export { recognise } from "./recognise";
export { continueReading, languagesOf, readDocument, readPageAgain } from "./requests";
