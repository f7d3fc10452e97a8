// Turns a finger's track into a stroke. While it is wet it is drawn with no React render.
import { createPicture } from "@shopify/react-native-skia";
import { useEffect, useRef } from "react";
import { useSharedValue } from "react-native-reanimated";

import type { Drag, Zoom } from "@/components/zoom";
import { extendStroke } from "@/core/annotations";
import { distance, project } from "@/core/geometry/quads";
import { drawStrokes, type PageLayout } from "@/services/imaging";
import type { Point } from "@/types/geometry";
import type { BrushStroke } from "@/types/recipe";

/** A move of less than this share of the brush's width does not show. */
const LEAST_MOVE = 0.1;

interface Options {
  zoom: Zoom;
  layout: PageLayout;
  /** From the zoom frame's content to the page's pixels. */
  toPage(point: Point): Point;
  size: number;
  color: string;
  strokes: BrushStroke[];
  onChange(strokes: BrushStroke[]): void;
}

const nothing = () => createPicture(() => {});

export function useBrush({ zoom, layout, toPage, size, color, strokes, onChange }: Options) {
  const wet = useSharedValue(nothing);
  const stroke = useRef<BrushStroke>(undefined);
  const toPhoto = (point: Point) => project(layout.toPhoto, toPage(point));

  // A finished stroke stays wet until it is undone, so that it does not blink as the page takes it.
  const newest = strokes.at(-1);
  useEffect(() => {
    if (newest !== stroke.current) wet.set(nothing());
  }, [newest, wet]);

  function dotAt(point: Point): BrushStroke {
    const across = { x: point.x + size / zoom.pose.get().scale, y: point.y };
    return { points: [toPhoto(point)], width: distance(toPhoto(point), toPhoto(across)), color };
  }

  function onDrag({ phase, from, to }: Drag) {
    if (phase === "cancel") return wet.set(nothing());
    const begun = phase === "start" || !stroke.current ? dotAt(from) : stroke.current;
    const now = {
      ...begun,
      points: extendStroke(begun.points, toPhoto(to), LEAST_MOVE * begun.width),
    };
    stroke.current = now;
    wet.set(createPicture((canvas) => drawStrokes(canvas, [now], layout), layout.size));
    if (phase === "end") onChange([...strokes, now]);
  }

  return { wet, onDrag, onTap: (at: Point) => onChange([...strokes, dotAt(at)]) };
}
