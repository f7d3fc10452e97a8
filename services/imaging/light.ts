// How a page is lit. The engine measures it, and a shader divides it out.
import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

import type { Lighting } from "@/types/calls/imaging";

/** One white cell that is not bare paper: it leaves the photo as it is. */
export const EVEN_LIGHT: Lighting = { width: 1, height: 1, cells: "////AA==", ink: 0 };

export interface Light {
  image: SkImage;
  ink: number;
}

/** The caller disposes of the image. */
export function loadLight({ width, height, cells, ink }: Lighting): Light {
  const data = Skia.Data.fromBase64(cells);
  // Called premultiplied so that Skia hands all four channels to the shader untouched.
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(format, data, 4 * width);
  data.dispose();
  if (!image) throw new Error("The lighting is not a picture");
  return { image, ink };
}
