// One page of the list: its picture, a sharper one of the part in view, and its text to be spoken.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet } from "react-native";

import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { UncachedImage } from "@/components/UncachedImage";
import { Pinned } from "@/components/zoom";
import { FIXED, PALETTES, SPACE } from "@/constants/theme";
import { partInView, rectInColumn } from "@/core/geometry/column";
import { spell, wordsOf } from "@/core/text/lines";
import type { Rect } from "@/types/geometry";

import type { Column } from "../../hooks/useColumn";
import { usePageLines } from "../../hooks/usePageLines";
import { usePagePicture } from "../../hooks/usePagePicture";
import { useVisit } from "../../hooks/useVisit";

interface Props {
  index: number;
  column: Column;
}

/** For a whole page: an A4 across a 1440-pixel screen, and the longest texture of any phone. */
const MOST = { pixels: 3_000_000, side: 4096 };

/** A picture can be enlarged this much before its print looks soft. */
const STRETCH = 1.1;

function SharpPart({ index, column: { slots, zoom, resting }, area }: Props & { area: Rect }) {
  const scale = slots[index].scale * resting.scale * PixelRatio.get();
  const { data } = usePagePicture(useVisit(), { index, scale, area, sharpAt: resting.scale });
  // The last part stays until the next has been decoded, or the print would blur in between.
  const [decoded, setDecoded] = useState<typeof data>();
  const parts = decoded?.uri === data?.uri ? [data] : [decoded, data];
  return parts.map(
    (part) =>
      part && (
        <Pinned
          key={JSON.stringify([part.area, part.scale])}
          aria-hidden
          zoom={zoom}
          place={rectInColumn(slots[index], part.area)}
          sharpAt={part.sharpAt}
          style={styles.part}
        >
          <UncachedImage uri={part.uri} onLoad={() => setDecoded(part)} />
        </Pinned>
      ),
  );
}

export function PageSheet({ index, column }: Props) {
  const { t } = useTranslation();
  const visit = useVisit();
  const { slots, zoom, resting } = column;
  const { id, width, height } = visit.pages[index];
  const area = partInView(slots[index], resting.view);
  const inView = area.w * area.h > 0;

  const onScreen = slots[index].scale * PixelRatio.get();
  const scale = Math.min(
    onScreen,
    Math.sqrt(MOST.pixels / (width * height)),
    MOST.side / Math.max(width, height),
  );
  const { data, error } = usePagePicture(visit, { index, scale });
  const words = wordsOf(usePageLines(id, inView).data ?? []);
  const spoken = `${t("common.page", { page: index + 1 })}. ${spell(words)}`;

  return (
    <>
      <Pinned
        accessible
        role="img"
        aria-label={spoken}
        zoom={zoom}
        place={slots[index]}
        style={styles.paper}
      >
        {data && <UncachedImage uri={data.uri} />}
        {!data && !error && inView && <Spinner color={PALETTES.light.primary} />}
        {error && (
          <Text color={PALETTES.light.softText} centred style={styles.failure}>
            {t("errors.cannotShow")}
          </Text>
        )}
      </Pinned>
      {data && inView && onScreen * resting.scale > scale * STRETCH && (
        <SharpPart index={index} column={column} area={area} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paper: { justifyContent: "center", backgroundColor: FIXED.white, pointerEvents: "box-only" },
  // A touch would be lost with a picture that is replaced under it.
  part: { pointerEvents: "none" },
  failure: { margin: SPACE.md },
});
