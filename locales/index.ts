// All of the app's words. The Hindi and Marathi are model-written.
export { default as en } from "./en.json";
export { default as hi } from "./hi.json";
export { default as mr } from "./mr.json";
