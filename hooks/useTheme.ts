// The palette and the motion in force.
import { createContext, useContext } from "react";

import { type Palette, PALETTES, TRANSITION } from "@/constants/theme";

export interface Theme {
  dark: boolean;
  colors: Palette;
  reduceMotion: boolean;
  /** The length of a transition in milliseconds: 0 when animations are reduced. */
  duration: number;
}

export function themeFor(dark: boolean, reduceMotion: boolean): Theme {
  const colors = PALETTES[dark ? "dark" : "light"];
  return { dark, colors, reduceMotion, duration: reduceMotion ? 0 : TRANSITION };
}

export const ThemeContext = createContext(themeFor(false, false));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
