// The look's values; LOOK.md says how they are used. Every text colour reaches 4.5:1 on its grounds.

const light = {
  primary: "#4F46E5",
  onPrimary: "#FFFFFF",
  primaryTint: "#EEF2FF",
  /** Primary text on `primaryTint`. */
  onPrimaryTint: "#4338CA",
  page: "#F8FAFC",
  card: "#FFFFFF",
  muted: "#F1F5F9",
  onMuted: "#475569",
  text: "#0F172A",
  softText: "#566479",
  border: "#E2E8F0",
  /** The edge of a control, at 3:1. */
  outline: "#7C8BA1",
  danger: "#B91C1C",
  dangerTint: "#FEE2E2",
  success: "#047857",
  successTint: "#D1FAE5",
  warning: "#92400E",
  warningTint: "#FEF3C7",
  star: "#D97706",
  /** What pages lie on while they are read or edited. */
  desk: "#525659",
};

export type Palette = typeof light;

const dark: Palette = {
  primary: "#818CF8",
  onPrimary: "#0F172A",
  primaryTint: "#272E57",
  onPrimaryTint: "#C7D2FE",
  page: "#0F172A",
  card: "#1E293B",
  muted: "#334155",
  onMuted: "#CBD5E1",
  text: "#F1F5F9",
  softText: "#A5B2C5",
  border: "#334155",
  outline: "#6B7B93",
  danger: "#F87171",
  dangerTint: "#451A1F",
  success: "#34D399",
  successTint: "#0B3B32",
  warning: "#FBBF24",
  warningTint: "#42310F",
  star: "#FBBF24",
  desk: "#1F2937",
};

export const PALETTES = { light, dark };

/** Colours that are the same in both themes. */
export const FIXED = {
  white: "#FFFFFF",
  black: "#000000",
  /** The markup bar and the camera's surround. */
  bar: "#1E1E2E",
  onBar: "#CBD5E1",
  barActive: "#4F46E5",
  glass: "rgba(255, 255, 255, 0.15)",
  pill: "rgba(0, 0, 0, 0.72)",
  toast: "rgba(15, 23, 42, 0.94)",
  toastAction: "#C7D2FE",
  scrim: "rgba(0, 0, 0, 0.5)",
  /** Drag boxes and handles, drawn over paper. */
  handle: "#2563EB",
  /** Search hits. */
  match: "#FFD600",
  currentMatch: "#FF6D00",
};

export const GRADIENTS = {
  header: ["#4F46E5", "#7C3AED", "#BE185D"],
  action: ["#4F46E5", "#7C3AED"],
} as const;

export const SHADOWS = {
  small: "0 1px 3px rgba(0, 0, 0, 0.07)",
  large: "0 4px 16px rgba(0, 0, 0, 0.16)",
  action: "0 4px 8px rgba(79, 70, 229, 0.3)",
};

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

/** How far cards float from the screen's sides. */
export const GUTTER = 10;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** Reading columns and sheets grow no wider than this on a tablet. */
export const COLUMN = 640;

/** In milliseconds, unless animations are reduced. */
export const TRANSITION = 180;
