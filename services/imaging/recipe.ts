// What a page starts with: the whole photo, enhanced.
import { THRESHOLD } from "@/constants/limits";
import type { Recipe } from "@/types/recipe";

export const INITIAL_RECIPE: Recipe = {
  corners: null,
  rotation: 0,
  filter: "enhance",
  threshold: THRESHOLD.initial,
  strokes: [],
};
