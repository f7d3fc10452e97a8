export { type Copy, makeCopies } from "./copies";
export { type Parcel, saveCopies, sendParcel, wrapUp } from "./deliver";
export { readExcerpt } from "./excerpt";
export { TooLarge } from "./fit/ladder";
export { breaksSignature, type CopyOptions, type Format, gainsText } from "./order";
