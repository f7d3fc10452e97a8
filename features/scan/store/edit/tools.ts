// The tool in hand, and how it is set.
import { INK_SWATCHES } from "@/constants/swatches";

export interface Tools {
  /** The dropper takes a colour from the page, and then hands back to the brush. */
  tool: "filter" | "eraser" | "brush" | "dropper";
  /** On screen, so that zooming in gives a finer brush. */
  size: number;
  color: string;
}

export const FIRST_TOOLS: Tools = { tool: "filter", size: 20, color: INK_SWATCHES[0].color };
