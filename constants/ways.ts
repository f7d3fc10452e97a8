// The four arrows that do what a drag does. Each is a key under "common.nudge" in locales/.
export const WAYS = [
  { way: "left", x: -1, y: 0 },
  { way: "up", x: 0, y: -1 },
  { way: "down", x: 0, y: 1 },
  { way: "right", x: 1, y: 0 },
] as const;
