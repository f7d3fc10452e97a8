// The pages taken so far, cleaned. A tap on a flagged one goes straight to its remedy.
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { showMenu } from "@/components/overlay";
import { PagePicture, type Tile, useDraftTile, useSheetLabels } from "@/components/pageGrid";
import { Touchable } from "@/components/Touchable";
import { FIXED, GUTTER, PALETTES, SPACE } from "@/constants/theme";
import type { DraftPage } from "@/types/draft";

const THUMB = { width: 46, height: 60 };

function Thumb({ label, picture, flag, menu }: Pick<Tile, "label" | "picture" | "flag" | "menu">) {
  return (
    <Touchable
      aria-label={flag ? `${flag.text}. ${flag.remedy.label}: ${label}` : label}
      onPress={() => (flag ? flag.remedy.onPress() : showMenu(label, menu))}
      style={[styles.page, flag && styles.flagged]}
    >
      <PagePicture {...picture} />
      {flag && (
        <View style={[styles.badge, styles.flagged]}>
          <Icon name={flag.remedy.icon} size={16} color={FIXED.black} />
        </View>
      )}
    </Touchable>
  );
}

export function PageStrip({ pages }: { pages: DraftPage[] }) {
  const list = useRef<FlashListRef<DraftPage>>(null);
  const describe = useDraftTile();
  const { labelAt } = useSheetLabels(pages);
  return (
    <View style={styles.strip}>
      <FlashList
        ref={list}
        horizontal
        data={pages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <Thumb {...describe(item)} label={labelAt(index)} />}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={(offset) => list.current?.scrollToOffset({ offset, animated: false })}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: THUMB.height },
  row: { paddingHorizontal: GUTTER - SPACE.xs },
  page: {
    ...THUMB,
    marginHorizontal: SPACE.xs,
    padding: 2,
    borderRadius: 6,
    backgroundColor: FIXED.glass,
  },
  flagged: { backgroundColor: PALETTES.dark.warning },
  badge: { position: "absolute", right: 0, bottom: 0, padding: 3, borderRadius: 6 },
});
