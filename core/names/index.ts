export { createFileNamer, fileNameFor } from "./fileName";
export { autoName, DEFAULT_NAME_PATTERN, patternProblem } from "./pattern";
export { mendName, nameKey, nameProblem, numberedName, tidyName } from "./rules";
