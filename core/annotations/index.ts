export { extendStroke, inkFrom } from "./ink";
export { moveMark } from "./move";
export { fitsOn, placeSignature, resizeMark, roomForNote, shiftMark } from "./place";
export { inkPath, textFrame, underlineBar } from "./shapes";
export { draggedBox, snapToWords, wholeLine } from "./snap";
export { markAt, marksAlong } from "./touch";
