import { ViewerScreen } from "./screens/ViewerScreen";

export const viewerScreens = { Viewer: ViewerScreen };
