import type { IconName } from "@/components/Icon";

/** Each key also names the tool, under "viewer.tools" in locales/. */
export const TOOL_ICONS = {
  highlight: "marker",
  underline: "format-underline",
  text: "format-text",
  eraser: "eraser",
  search: "magnify",
  ocr: "text-recognition",
  share: "share-variant-outline",
  export: "tray-arrow-down",
  pen: "draw",
  signature: "signature-freehand",
} satisfies Record<string, IconName>;
