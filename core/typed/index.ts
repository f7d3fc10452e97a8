export { readLimit } from "./limit";
export { readPages } from "./pages";
