export { Desk } from "./Desk";
export { Pinned } from "./Pinned";
export { confine, type Pose, poseWith, viewOf } from "./pose";
export { useZoom, type Zoom } from "./useZoom";
export type { Drag, ZoomTool } from "./useZoomGestures";
export { Zoomable } from "./Zoomable";
export { ZoomFrame } from "./ZoomFrame";
export { ZoomPill } from "./ZoomPill";
