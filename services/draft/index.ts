export { changeRecipe, discardDraft, orderPages, removePage, rotatePage } from "./changes";
export { addPhotos, addShot, reopenPage } from "./intake";
export { resumeDraft } from "./resume";
export { type SaveChoices, saveDraft } from "./save";
export { groupBySheet, laySheet, type Sheet, type Workplace } from "./sheets";
export { draftStore, dropPages, mirrorDraft, pagesOf } from "./store";
export { finishedPages, retryPages } from "./work";
