// Turns SVG path data of absolute M, L, Q, C and Z commands into a PDF path (8.5.2).
// pdf-lib's own drawSvgPath draws a quadratic curve as a different cubic, which bloats letters.
import { numbers } from "./operands";

const OPERATORS: Record<string, string> = { M: "m", L: "l", Q: "c", C: "c", Z: "h" };

/** The same curve has its two cubic controls two thirds of the way to its quadratic one. */
function raise(from: number[], [x, y, ...to]: number[]): number[] {
  const control = (end: number[]) => [(end[0] + 2 * x) / 3, (end[1] + 2 * y) / 3];
  return [...control(from), ...control(to), ...to];
}

export function pdfPath(svg: string): string {
  let pen = [0, 0];
  return svg.replace(/([MLQCZ])([^MLQCZ]*)/g, (_, command: string, written: string) => {
    const given = (written.match(/[^\s,]+/g) ?? []).map(Number);
    const operands = command === "Q" ? raise(pen, given) : given;
    pen = given.slice(-2);
    return `${numbers(...operands)} ${OPERATORS[command]}\n`;
  });
}
