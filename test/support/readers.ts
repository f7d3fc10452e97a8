// Judges a PDF with poppler and qpdf, which share no code with the app. Pages count from 1.
import { execFileSync, spawnSync } from "node:child_process";

const run = (command, ...options) =>
  execFileSync(command, options.map(String), {
    maxBuffer: 2 ** 28,
    stdio: ["ignore", "pipe", "ignore"],
  });

/** The text of each page. */
export const pdfText = (file) =>
  run("pdftotext", "-raw", file, "-").toString().normalize("NFC").split("\f").slice(0, -1);

/** What pdfinfo prints, with its options. */
export const pdfInfo = (file, ...options) =>
  run("pdfinfo", "-isodates", ...options, file).toString();

/** qpdf's complaints; empty for a sound file. */
export function pdfFaults(file) {
  const { status, stdout, stderr, error } = spawnSync("qpdf", ["--check", file], {
    encoding: "utf8",
  });
  if (error) throw error;
  return status === 0 ? "" : stdout + stderr;
}

/** A page as shown. At 72 dpi, a pixel is a point. */
export function pdfPixels(file, page = 1, dpi = 72) {
  const ppm = run("pdftoppm", "-r", dpi, "-cropbox", "-f", page, "-l", page, file);
  const [header, ...sides] = /^P6\n(\d+) (\d+)\n255\n/.exec(ppm.toString("latin1", 0, 30));
  const [width, height] = sides.map(Number);
  const at = (x, y) => {
    const start = header.length + 3 * ((y | 0) * width + (x | 0));
    return [ppm[start], ppm[start + 1], ppm[start + 2]];
  };
  /** The share of a box's pixels whose [r, g, b] passes the test. */
  const share = (passes, { x, y, w, h } = { x: 0, y: 0, w: width, h: height }) => {
    let [found, all] = [0, 0];
    for (let row = y; row < y + h; row++) {
      for (let column = x; column < x + w; column++, all++)
        found += passes(at(column, row)) ? 1 : 0;
    }
    return found / all;
  };
  return { width, height, at, share };
}
