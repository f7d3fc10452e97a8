export { PageGrid } from "./PageGrid";
export type { Tile } from "./PageTile";
export { PagePicture } from "./PagePicture";
export { useDraftTile } from "./useDraftTile";
export { useSheetLabels } from "./useSheetLabels";
export { usePageActions } from "./usePageActions";
