// Draws the marks, the search hits and the drag box of all nearby pages, on one canvas.
import { Canvas, Circle, DashPathEffect, Group, Rect as Box } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import type { Zoom } from "@/components/zoom";
import { FIXED } from "@/constants/theme";
import { grow } from "@/core/geometry/boxes";
import type { Slot } from "@/core/geometry/column";
import { applyChange } from "@/services/annotations";
import type { Rect } from "@/types/geometry";

import { Boxes, MarkShape } from "./MarkShape";
import type { Column } from "../../hooks/useColumn";
import { useMarks, useVisit, useVisitState } from "../../hooks/useVisit";
import { BOX_MARGIN } from "../../store/strokes";

/** Its children are in the page's own points. */
function OnPage({ pose, slot, children }: { pose: Zoom["pose"]; slot: Slot; children: ReactNode }) {
  const transform = useDerivedValue(() => {
    "worklet";
    const { x, y, scale } = pose.get();
    return [
      { translateX: x + slot.x * scale },
      { translateY: y + slot.y * scale },
      { scale: slot.scale * scale },
    ];
  });
  const page = { x: 0, y: 0, width: slot.w / slot.scale, height: slot.h / slot.scale };
  return (
    <Group transform={transform} clip={page}>
      {children}
    </Group>
  );
}

/** Outlined, so that a hit is not taken for one of the user's own highlights. */
function HitBoxes({ rects, color, dp }: { rects: Rect[]; color: string; dp: number }) {
  const boxes = rects.map((rect) => grow(rect, dp));
  return (
    <>
      <Boxes rects={boxes} color={color} opacity={0.4} />
      <Boxes rects={boxes} color={FIXED.currentMatch} style="stroke" strokeWidth={dp} />
    </>
  );
}

function DragBox({ around, dp }: { around: Rect; dp: number }) {
  const { x, y, w, h } = grow(around, BOX_MARGIN * dp);
  return (
    <Group color={FIXED.handle}>
      <Box x={x} y={y} width={w} height={h} style="stroke" strokeWidth={1.5 * dp}>
        <DashPathEffect intervals={[5 * dp, 3 * dp]} />
      </Box>
      <Circle cx={x + w} cy={y + h} r={7 * dp} />
      <Circle cx={x + w} cy={y + h} r={3.5 * dp} color={FIXED.white} />
    </Group>
  );
}

export function Overlay({ column: { slots, zoom, mounted, resting } }: { column: Column }) {
  const { ctx, pages } = useVisit();
  const { height } = useWindowDimensions();
  const stored = useMarks("annotations");
  const draft = useVisitState("draft");
  const chosenId = useVisitState("chosenId");
  const hits = useVisitState("hits");
  const hit = useVisitState("hit");
  const mode = useVisitState("mode");
  const annotations = draft ? applyChange(stored, draft) : stored;

  function drawPage(index: number) {
    const marks = annotations.filter(({ pageId }) => pageId === pages[index].id);
    const dp = 1 / (slots[index].scale * resting.scale);
    const chosen = marks.find(({ id }) => id === chosenId);
    const others = hits.flatMap((other) =>
      other.page === index && other !== hit ? other.rects : [],
    );
    return (
      <OnPage key={index} pose={zoom.pose} slot={slots[index]}>
        {marks.map((mark) => (
          <MarkShape key={mark.id} mark={mark} engine={ctx.engine} />
        ))}
        <HitBoxes rects={others} color={FIXED.match} dp={dp} />
        {hit?.page === index && <HitBoxes rects={hit.rects} color={FIXED.currentMatch} dp={dp} />}
        {chosen && <DragBox around={chosen.rects[0]} dp={dp} />}
      </OnPage>
    );
  }

  if (mode === null && annotations.length === 0) return null;
  // As high as the window, so that its surface is not made anew whenever a bar comes or goes.
  return (
    <View aria-hidden style={[styles.overlay, { height }]}>
      <Canvas style={styles.canvas}>{mounted.map(drawPage)}</Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  canvas: { flex: 1 },
});
