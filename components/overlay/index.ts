export { choose } from "./choose";
export { Dialog } from "./Dialog";
export { FullPanel } from "./FullPanel";
export { type MenuItem, showMenu } from "./menu";
export { OverlayHost } from "./OverlayHost";
export { withProgress } from "./progress";
export { attempt, confirm, inform } from "./questions";
export { Sheet } from "./Sheet";
export { present, toast, withdrawOffer } from "./store";
