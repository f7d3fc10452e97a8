import { AddPagesScreen, CaptureScreen, RetakeScreen } from "./screens/cameraScreens";
import { CropScreen } from "./screens/CropScreen";
import { ReviewScreen } from "./screens/ReviewScreen";
import { SmartEditScreen } from "./screens/SmartEditScreen";

export const scanScreens = {
  Scan: CaptureScreen,
  AddPages: AddPagesScreen,
  Retake: RetakeScreen,
  Review: ReviewScreen,
  Crop: CropScreen,
  SmartEdit: SmartEditScreen,
};
