// A picture as grey pixels.

export interface Grey {
  pixels: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

export interface Rows {
  from: number;
  to: number;
}

export async function toGrey(file: Blob): Promise<Grey> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true })!;
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = canvas.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++)
    pixels[at] = (77 * data[4 * at] + 150 * data[4 * at + 1] + 29 * data[4 * at + 2]) >> 8;
  return { pixels, width, height };
}
