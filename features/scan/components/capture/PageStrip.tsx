// The pages taken so far, cleaned. A tap on a flagged one goes straight to its remedy.
import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { showMenu } from "@/components/overlay";
import { PagePicture, useDraftTile, useSheetLabels } from "@/components/pageGrid";
import { Touchable } from "@/components/Touchable";
import { FIXED, GUTTER, PALETTES, SPACE } from "@/constants/theme";
import type { DraftPage } from "@/types/draft";

export const STRIP_HEIGHT = 60;

export function PageStrip({ pages }: { pages: DraftPage[] }) {
  const scroller = useRef<ScrollView>(null);
  const describe = useDraftTile();
  const { labels } = useSheetLabels(pages);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {pages.map((page, at) => {
        const { picture, flag, menu } = describe(page);
        return (
          <Touchable
            key={page.id}
            aria-label={flag ? `${flag.text}. ${flag.remedy.label}: ${labels[at]}` : labels[at]}
            onPress={() => (flag ? flag.remedy.onPress() : showMenu(labels[at], menu))}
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
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { gap: SPACE.sm, paddingHorizontal: GUTTER },
  page: {
    width: 46,
    height: STRIP_HEIGHT,
    padding: 2,
    borderRadius: 6,
    backgroundColor: FIXED.glass,
  },
  flagged: { backgroundColor: PALETTES.dark.warning },
  badge: { position: "absolute", right: 0, bottom: 0, padding: 3, borderRadius: 6 },
});
