export { extendStroke, inkFrom } from "./ink";
export { moveMark } from "./move";
export { fitsOn, placeSignature, resizeMark, roomForNote, shiftMark } from "./place";
export { inkPath, textFrame, underlineBar } from "./shapes";
export { draggedBox, type Snapped, snapToWords, wholeLine } from "./snap";
export { markAt, marksAlong } from "./touch";
