import { OcrResultScreen } from "./screens/OcrResultScreen";

export const textScreens = { OcrResult: OcrResultScreen };
