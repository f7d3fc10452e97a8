// Android turns the clear parts of a picture black when it writes a JPEG, which would hide black ink.
import { AlphaType, ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";

import { files } from "./files";
import { system } from "./system";

/** The first letters of the formats that can be clear in places: PNG, GIF and WebP. */
const MAY_BE_CLEAR = /^(.PNG|GIF8|RIFF)/;

function flatten(picture: SkImage): string {
  "worklet";
  const surface = Skia.Surface.Make(picture.width(), picture.height());
  if (!surface) throw new Error("The picture is too large");
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("white"));
  canvas.drawImage(picture, 0, 0);
  const laid = surface.makeImageSnapshot();
  const jpeg = laid.encodeToBase64(ImageFormat.JPEG, 98);
  [laid, surface, picture].forEach((object) => object.dispose());
  return `data:image/jpeg;base64,${jpeg}`;
}

/** A data URI of the picture laid on white, or null for one that has no clear parts. */
export async function onWhite(path: string): Promise<string | null> {
  const start = await files.read(path, { offset: 0, length: 4 });
  if (!MAY_BE_CLEAR.test(String.fromCharCode(...start))) return null;
  const picture = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await files.read(path)));
  if (!picture || picture.getImageInfo().alphaType === AlphaType.Opaque) return null;
  return system.offThread(flatten, picture);
}
