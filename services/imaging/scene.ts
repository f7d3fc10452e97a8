// All that a recipe is drawn from, held in Skia's memory until it is closed.
import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "@/types/geometry";

import type { Light } from "./light";

export interface Scene {
  /** The photo, or a smaller copy of it. */
  photo: SkImage;
  /** The size of the photo itself, in whose pixels a recipe is written. */
  photoSize: Size;
  light: Light;
}

export function closeScene({ photo, light }: Scene): void {
  photo.dispose();
  light.image.dispose();
}
