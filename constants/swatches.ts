// The colours that users put on pages. Each name is a key under "colours" in locales/.

export interface Swatch {
  name: "yellow" | "green" | "blue" | "pink" | "orange" | "black" | "red" | "purple";
  color: string;
}

/** Bright, for highlights and underlines. */
export const MARKER_SWATCHES: Swatch[] = [
  { name: "yellow", color: "#FFD600" },
  { name: "green", color: "#00C853" },
  { name: "blue", color: "#2979FF" },
  { name: "pink", color: "#FF4081" },
  { name: "orange", color: "#FF6D00" },
];

/** Dark enough to write with. */
export const INK_SWATCHES: Swatch[] = [
  { name: "black", color: "#1A1A2E" },
  { name: "blue", color: "#1D4ED8" },
  { name: "red", color: "#DC2626" },
  { name: "green", color: "#047857" },
  { name: "purple", color: "#7C3AED" },
];
