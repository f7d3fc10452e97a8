// Thin edges in colour, each with its direction.
import { emptyPlane, type Plane } from "./plane";

export interface Edges {
  /** From 0 to 1 on the crest of an edge, and 0 elsewhere. */
  strength: Plane;
  /** The direction across the edge, from 0 to π. */
  angle: Plane;
}

/** Changes over two pixels, as shares of the light. Under the first, a change is JPEG noise. */
const NOISE = 0.008;
/** This one has half strength: white paper on a white desk must count nearly as on a black one. */
const PLAIN = 0.03;
/** An edge must stand out from the change this far to its sides, which a shadow's does not. */
const FLANK = 3;

/** Takes the direction in which all the channels together change most (Di Zenzo, 1986). */
export function findEdges(channels: Plane[]): Edges {
  const [size] = channels;
  const { width, height } = size;
  const [xx, yy, xy] = [emptyPlane(size).data, emptyPlane(size).data, emptyPlane(size).data];
  for (const { data } of channels) {
    for (let y = 1; y < height - 1; y++) {
      for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
        const dx = data[at + 1] - data[at - 1];
        const dy = data[at + width] - data[at - width];
        xx[at] += dx * dx;
        yy[at] += dy * dy;
        xy[at] += dx * dy;
      }
    }
  }

  const change = emptyPlane(size).data;
  for (let at = 0; at < change.length; at++) change[at] = Math.sqrt(xx[at] + yy[at]);

  const [strength, angle] = [emptyPlane(size), emptyPlane(size)];
  const rim = FLANK * (width + 1);
  for (let at = rim; at < change.length - rim; at++) {
    if (change[at] < NOISE) continue;
    const straight = xx[at] - yy[at];
    const slanted = 2 * xy[at];
    const diagonal = Math.abs(slanted) > Math.abs(straight);
    const across = diagonal ? width + (slanted > 0 ? 1 : -1) : straight > 0 ? 1 : width;
    if (change[at] <= change[at - across] || change[at] < change[at + across]) continue;
    const crest = change[at] - (change[at - FLANK * across] + change[at + FLANK * across]) / 2;
    if (crest < NOISE) continue;
    strength.data[at] = crest / (change[at] + PLAIN);
    angle.data[at] = (Math.atan2(-slanted, -straight) + Math.PI) / 2;
  }
  return { strength, angle };
}

/** Dark lines with lighter ground `reach` pixels to both sides; `plain` deep is half strength. */
export function findValleys(
  light: Plane,
  { reach, plain }: { reach: number; plain: number },
): Edges {
  const { data, width, height } = light;
  const [strength, angle] = [emptyPlane(light), emptyPlane(light)];
  const slant = Math.round(reach * Math.SQRT1_2);
  const bend = (at: number, by: number) => data[at - by] + data[at + by] - 2 * data[at];
  for (let y = reach; y < height - reach; y++) {
    for (let at = y * width + reach; at < (y + 1) * width - reach; at++) {
      const straight = bend(at, reach) - bend(at, reach * width);
      const slanted = bend(at, slant * (width + 1)) - bend(at, slant * (width - 1));
      if (Math.abs(straight) + Math.abs(slanted) < plain / 2) continue;
      const diagonal = Math.abs(slanted) > Math.abs(straight);
      const across = diagonal ? width + (slanted > 0 ? 1 : -1) : straight > 0 ? 1 : width;
      if (data[at] >= data[at - across] || data[at] > data[at + across]) continue;
      const flank = across * (diagonal ? slant : reach);
      const depth = Math.min(data[at - flank], data[at + flank]) - data[at];
      if (depth < plain / 4) continue;
      strength.data[at] = depth / (depth + plain);
      angle.data[at] = (Math.atan2(-slanted, -straight) + Math.PI) / 2;
    }
  }
  return { strength, angle };
}

/** The angle between two directions, from 0 to π/2. */
export function angleGap(a: number, b: number): number {
  const gap = Math.abs(a - b) % Math.PI;
  return Math.min(gap, Math.PI - gap);
}
