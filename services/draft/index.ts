export { changeRecipe } from "./changes";
export { draftStore, pagesOf, mirrorDraft as resumeDraft } from "./store";
