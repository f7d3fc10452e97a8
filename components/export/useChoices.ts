// The export sheet's fields, and the options that they come to.
import { useState } from "react";

import { readLimit, readPages } from "@/core/typed";
import type { CopyOptions, Format } from "@/services/export";

export interface Fields {
  /** A preset is its number of bytes. */
  size: number | "any" | "typed";
  typedLimit: string;
  format: Format;
  typedPages: string;
  footer: boolean;
}

const PLAIN: Fields = { size: "any", typedLimit: "", format: "pdf", typedPages: "", footer: true };

export function useChoices(pageCount: number) {
  const [fields, setFields] = useState(PLAIN);
  // "2" is no sound limit, but it is how "200" begins, so problems wait for the button.
  const [checked, setChecked] = useState(false);
  const { size, typedLimit, format, typedPages, footer } = fields;
  const limit = size === "typed" ? readLimit(typedLimit) : undefined;
  const pages = typedPages === "" ? undefined : readPages(typedPages, pageCount);
  const maxBytes = typeof size === "number" ? size : limit?.value;

  return {
    fields,
    maxBytes,
    chosenPages: pages?.value?.length ?? pageCount,
    problems: checked ? { limit: limit?.problem, pages: pages?.problem } : {},
    change(changes: Partial<Fields>) {
      setFields((old) => ({ ...old, ...changes }));
      setChecked(false);
    },
    /** Gives null, and shows why, while a field cannot be understood. */
    check(): CopyOptions | null {
      setChecked(true);
      if (limit?.problem || pages?.problem) return null;
      return { format, maxBytes, pages: pages?.value, withoutFooter: !footer };
    },
  };
}
