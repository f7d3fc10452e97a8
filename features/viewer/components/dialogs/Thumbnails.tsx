// All pages in a grid, to go to one. Only the rows on screen are drawn.
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FullPanel, present } from "@/components/overlay";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { UncachedImage } from "@/components/UncachedImage";
import { Desk } from "@/components/zoom";
import { A4 } from "@/constants/limits";
import { FIXED, PALETTES, SPACE } from "@/constants/theme";
import { fitInto } from "@/core/geometry/rects";
import type { Page } from "@/types/library";

import { usePagePicture } from "../../hooks/usePagePicture";
import { goTo, type Visit } from "../../store/visit";

/** In dp: three columns on a phone, and more on a tablet. */
const WIDEST_CELL = 150;

const RING = 3;

interface Props {
  visit: Visit;
  onClose(page?: number): void;
}

function Thumbnail({ visit, page, width, onClose }: Props & { page: Page; width: number }) {
  const { t } = useTranslation();
  const { index } = page;
  const current = index === visit.state.getState().page;
  const room = { x: 0, y: 0, w: width, h: (width * A4.height) / A4.width };
  const { w, h } = fitInto(page, room);
  const { data } = usePagePicture(visit, { index, scale: (w * PixelRatio.get()) / page.width });
  return (
    <Touchable
      aria-label={t("common.page", { page: index + 1 })}
      onPress={() => onClose(index)}
      style={styles.cell}
    >
      <View style={[styles.room, { height: room.h + 2 * RING }]}>
        <View style={[styles.ring, current && styles.current]}>
          <View style={[styles.paper, { width: w, height: h }]}>
            {data?.index === index && <UncachedImage uri={data.uri} />}
          </View>
        </View>
      </View>
      <View style={[styles.badge, current && styles.current]}>
        <Text size={13} weight="semibold" color={current ? PALETTES.dark.onPrimary : FIXED.white}>
          {index + 1}
        </Text>
      </View>
    </Touchable>
  );
}

function Thumbnails({ visit, onClose }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.sm;
  const { document, pages, state } = visit;
  return (
    <FullPanel
      title={document.name}
      subtitle={t("common.pages", { count: pages.length })}
      onClose={onClose}
    >
      <Desk>
        {({ width }) => {
          const columns = Math.ceil(width / WIDEST_CELL);
          return (
            <FlashList
              data={pages}
              numColumns={columns}
              initialScrollIndex={state.getState().page}
              contentContainerStyle={{ paddingBottom, paddingHorizontal: SPACE.xs }}
              renderItem={({ item }) => (
                <Thumbnail
                  visit={visit}
                  page={item}
                  width={(width - SPACE.sm) / columns - SPACE.md}
                  onClose={onClose}
                />
              )}
            />
          );
        }}
      </Desk>
    </FullPanel>
  );
}

export async function showThumbnails(visit: Visit): Promise<void> {
  const page = await present<number>((close) => <Thumbnails visit={visit} onClose={close} />);
  if (page !== undefined) goTo(visit, { page });
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", gap: SPACE.xs, paddingTop: SPACE.sm },
  room: { justifyContent: "center" },
  ring: { padding: RING, borderRadius: 8 + RING },
  paper: { borderRadius: 8, overflow: "hidden", backgroundColor: FIXED.white },
  badge: { paddingHorizontal: 10, borderRadius: 10 },
  // The desk is dark in both themes.
  current: { backgroundColor: PALETTES.dark.primary },
});
