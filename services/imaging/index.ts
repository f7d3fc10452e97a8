export { bitmapTurns } from "./bitmaps";
export { composeCard } from "./card";
export { drawPage, drawStrokes } from "./draw";
export { encodeScan } from "./encode";
export { layOut, type PageLayout } from "./layout";
export { colourAt, openPreview } from "./preview";
export { INITIAL_RECIPE } from "./recipe";
export { renderPage } from "./render";
export { closeScene, type Scene } from "./scene";
