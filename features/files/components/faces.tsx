// The two ways in which a document is drawn: a row of the list, and a tile of the grid.
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACE, TARGET } from "@/constants/theme";
import type { Entry } from "@/services/catalogue";

import { Badge, Star } from "./marks";
import { Thumbnail } from "./Thumbnail";
import type { BadgeLook } from "../hooks/useBadge";

interface Props {
  document: Entry;
  facts: string[];
  badge: BadgeLook | null;
}

export function RowFace({ document, facts, badge }: Props) {
  return (
    <View style={styles.row}>
      <Thumbnail path={document.thumbPath} style={styles.rowPage} />
      <View style={styles.rowWords}>
        <View style={styles.line}>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {document.name}
          </Text>
          {document.favourite && <Star />}
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <Text size={12} soft>
            {facts.join(" • ")}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
      </View>
    </View>
  );
}

export function TileFace({ document, facts, badge }: Props) {
  return (
    <View style={styles.tile}>
      <Thumbnail path={document.thumbPath} style={styles.tilePage}>
        <View style={[styles.line, styles.tileMarks]}>
          {document.favourite && <Star backed />}
          {badge && <Badge {...badge} />}
        </View>
      </Thumbnail>
      <View style={styles.tileWords}>
        <Text size={12} weight="semibold" numberOfLines={2}>
          {document.name}
        </Text>
        <Text size={11} soft>
          {facts.join("\n")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: SPACE.sm,
    paddingRight: TARGET,
  },
  rowPage: { width: 44, height: 56, borderRadius: 8, borderWidth: 1 },
  rowWords: { flex: 1, gap: 3 },
  line: { flexDirection: "row", alignItems: "center", columnGap: 6 },
  wrapping: { flexWrap: "wrap", rowGap: 2 },
  name: { flexShrink: 1 },
  tile: { flexGrow: 1 },
  tilePage: {
    aspectRatio: 0.9,
    justifyContent: "flex-end",
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
    borderBottomWidth: 1,
  },
  tileMarks: { flexWrap: "wrap", rowGap: 2, margin: SPACE.xs },
  tileWords: { flexGrow: 1, justifyContent: "space-between", gap: 2, padding: 6 },
});
