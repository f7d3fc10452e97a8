// The ways back to the whole library, with nothing ticked or typed.
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useApp } from "@/hooks/useApp";
import { useBackButton } from "@/hooks/useBackButton";

import { useShelves } from "./useShelves";
import { browse, endSelection, useBrowsing } from "../store/browsing";

/** The back button undoes one thing at a time, before it leaves the app. */
export function useWayBack(libraryIsEmpty: boolean): void {
  const ctx = useApp();
  const inFront = useIsFocused();
  const selecting = useBrowsing(({ selected }) => selected.length > 0);
  const searching = useBrowsing(({ query }) => query !== "");
  const narrowed = useShelves().shelf !== "all";

  useBackButton(inFront && (selecting || searching || narrowed), () => {
    if (selecting) endSelection(ctx);
    else browse(ctx, searching ? { query: "" } : { shelfId: "all" });
  });

  // Other screens delete documents too, so no tick outlives the visit.
  useEffect(() => {
    if (!inFront) endSelection(ctx);
  }, [ctx, inFront]);

  useEffect(() => {
    if (libraryIsEmpty) browse(ctx, { query: "", shelfId: "all" });
  }, [ctx, libraryIsEmpty]);
}
