export { moveMark } from "./move";
export { inkPath, textFrame, underlineBar } from "./shapes";
