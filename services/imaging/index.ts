export { composeCard } from "./card";
export { encodeScan } from "./encode";
export { INITIAL_RECIPE } from "./recipe";
export { renderPage } from "./render";
