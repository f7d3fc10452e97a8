// A shelf's documents or a search's hits, as rows or as a grid.
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { GUTTER, SPACE } from "@/constants/theme";
import { clamp } from "@/core/geometry/rects";
import { useSetting } from "@/hooks/useSetting";

import { DocumentCard } from "./DocumentCard";
import { ListCaption } from "./ListCaption";
import type { Item, Listed } from "../hooks/useLibraryView";

/** With its margins. Three fit on the narrowest phone, and a date fits on one line of each. */
const LEAST_TILE_WIDTH = 102;
const MOST_COLUMNS = 5;

export function DocumentList({ view, width }: { view: Listed; width: number }) {
  const list = useRef<FlashListRef<Item>>(null);
  const { fontScale } = useWindowDimensions();
  // A hit's excerpt needs the width of a row.
  const tiled = useSetting("layout") === "grid" && view.phase === "shelf";
  const fitting = Math.floor(width / (LEAST_TILE_WIDTH * Math.max(1, fontScale)));
  const columns = tiled ? clamp(fitting, 2, MOST_COLUMNS) : 1;

  useScrollToTop(list);
  // A document that has just come in at the top is brought into view.
  const topId = view.phase === "shelf" && view.items[0]?.document.id;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view.id, topId]);

  return (
    <FlashList
      key={columns}
      ref={list}
      data={view.items}
      numColumns={columns}
      keyExtractor={({ document }) => document.id}
      renderItem={({ item }) => <DocumentCard {...item} tiled={tiled} />}
      ListHeaderComponent={<ListCaption view={view} />}
      onEndReached={view.phase === "shelf" ? view.showMore : undefined}
      onEndReachedThreshold={1.5}
      // Holding the rows in place would leave a new document above the top edge, unseen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - SPACE.xs, paddingBottom: SPACE.md },
});
