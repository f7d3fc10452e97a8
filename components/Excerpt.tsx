// What a search found, marked among the words around it.
import { StyleSheet } from "react-native";

import { FIXED } from "@/constants/theme";
import { useStored } from "@/hooks/useStored";
import { excerptAt } from "@/services/search";
import { TEXT_TABLES } from "@/services/text";
import type { Excerpt as Words, Place } from "@/types/text";

import { Text } from "./Text";

export function Excerpt({ excerpt, lines = 1 }: { excerpt: Words; lines?: number }) {
  return (
    <Text size={13} soft numberOfLines={lines} style={styles.excerpt}>
      {excerpt.before}
      <Text size={13} weight="semibold" color={FIXED.black} style={styles.match}>
        {excerpt.match}
      </Text>
      {excerpt.after}
    </Text>
  );
}

/** Holds the line's height while the words load, so that a list does not jump. */
const BLANK: Words = { before: "\u00a0", match: "", after: "" };

export function PlaceExcerpt({ place, lines }: { place: Place; lines?: number }) {
  const { data } = useStored({
    key: ["excerpt", place.pageId, place.query],
    tables: TEXT_TABLES,
    read: (ctx) => excerptAt(ctx, place),
  });
  return <Excerpt excerpt={data ?? BLANK} lines={lines} />;
}

const styles = StyleSheet.create({
  excerpt: { flexShrink: 1 },
  match: { backgroundColor: FIXED.match },
});
