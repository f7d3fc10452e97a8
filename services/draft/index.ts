export { changeRecipes, discardDraft, orderPages, removePage, rotatePage } from "./changes";
export { addPhotos, addShot, reopenPage } from "./intake";
export { turnPicture } from "./photo";
export { resumeDraft } from "./resume";
export { noteScan, type SaveChoices, saveDraft } from "./save";
export { groupBySheet, laySheet, type Sheet, type Workplace } from "./sheets";
export { draftStore, dropPages, mirrorDraft, pagesOf } from "./store";
export { finishedPages, retryPages } from "./work";
