// A card for each page, under an offer to read the pages that have no text yet.
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { COLUMN, GUTTER } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useReading } from "@/hooks/useReading";
import { readFirst } from "@/services/ocr";

import { PageCard } from "./PageCard";
import { RunCard } from "./RunCard";
import type { DocumentText } from "../hooks/useDocumentText";

/** Lets the last card scroll clear of the floating bar. */
const BAR_ROOM = 104;

export function PageTexts({ document, pages, unread }: DocumentText) {
  const ctx = useApp();
  const { state } = useReading(document.id);
  const atRest = state === "stopped" || (state === "idle" && document.ocrState !== "running");
  const offersRun = atRest && unread > 0;
  return (
    <FlashList
      data={pages}
      keyExtractor={(page) => page.id}
      // Otherwise the list holds its first card in place, and the offer appears out of sight.
      maintainVisibleContentPosition={{ disabled: offersRun }}
      onViewableItemsChanged={({ viewableItems: [top] }) =>
        top && readFirst(ctx, document.id, top.item.index)
      }
      ListHeaderComponent={
        offersRun ? (
          <View style={styles.slot}>
            <RunCard document={document} unread={unread} />
          </View>
        ) : null
      }
      renderItem={({ item }) => (
        <View style={styles.slot}>
          <PageCard document={document} page={item} />
        </View>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: BAR_ROOM },
  slot: {
    width: "100%",
    maxWidth: COLUMN,
    alignSelf: "center",
    paddingTop: GUTTER,
    paddingHorizontal: GUTTER,
  },
});
