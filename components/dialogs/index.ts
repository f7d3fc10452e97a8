export { askForPage } from "./askForPage";
export { askToDelete } from "./askToDelete";
export { askToDiscard, askToDiscardScan } from "./askToDiscard";
export { askToRename } from "./askToRename";
export { NameDialog } from "./NameDialog";
