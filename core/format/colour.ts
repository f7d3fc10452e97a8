/** Red, green and blue, each from 0 to 255, as #RRGGBB. */
export function hexOf(channels: number[]): string {
  const digits = channels.map((value) => Math.round(value).toString(16).padStart(2, "0"));
  return `#${digits.join("").toUpperCase()}`;
}
