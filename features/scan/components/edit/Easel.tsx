// The page under the finger: it shows a recipe, zooms, and takes strokes or gives a colour.
import { Canvas, createPicture, Group, Picture } from "@shopify/react-native-skia";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { Pinned, useZoom, ZoomFrame, ZoomPill } from "@/components/zoom";
import { FIXED, SPACE, TARGET } from "@/constants/theme";
import { fitInto } from "@/core/geometry/rects";
import { colourAt, drawPage, layOut, type Scene } from "@/services/imaging";
import type { Point, Size } from "@/types/geometry";
import type { BrushStroke, Recipe } from "@/types/recipe";

import { BrushRing } from "./BrushRing";
import { useBrush } from "../../hooks/edit/useBrush";
import type { Tools } from "../../store/edit/tools";

interface Props {
  scene: Scene;
  frame: Size;
  recipe: Recipe;
  tools: Tools;
  onStrokes(strokes: BrushStroke[]): void;
  onColour(color: string): void;
}

export function Easel({ scene, frame, recipe, tools, onStrokes, onColour }: Props) {
  const { t } = useTranslation();
  const [scale, setScale] = useState(1);
  const layout = layOut(scene.photoSize, recipe);

  // The margin below keeps the foot of the page clear of the zoom buttons.
  const margins = { across: 2 * SPACE.sm, down: 3 * SPACE.sm + TARGET };
  const room = {
    x: 0,
    y: 0,
    w: frame.width - margins.across,
    h: Math.max(TARGET, frame.height - margins.down),
  };
  const { w, h } = fitInto(layout.size, room);
  const fit = w / layout.size.width;
  const content = { width: w + margins.across, height: h + margins.down };
  const zoom = useZoom({ frame, content, onMove: (now) => setScale(now.scale) });
  const { pose } = zoom;
  const transform = useDerivedValue(() => {
    "worklet";
    const now = pose.get();
    const margin = SPACE.sm * now.scale;
    return [
      { translateX: now.x + margin },
      { translateY: now.y + margin },
      { scale: now.scale * fit },
    ];
  });
  const toPage = ({ x, y }: Point) => ({ x: (x - SPACE.sm) / fit, y: (y - SPACE.sm) / fit });

  const shrunk = Math.ceil(1 / (fit * scale * PixelRatio.get()));
  const page = createPicture(
    (canvas) => drawPage(canvas, scene, recipe, layout, shrunk),
    layout.size,
  );
  const { wet, ...painting } = useBrush({
    zoom,
    layout,
    toPage,
    size: tools.size,
    color: tools.tool === "eraser" ? FIXED.white : tools.color,
    strokes: recipe.strokes,
    onChange: onStrokes,
  });
  const dropper = { onTap: (at: Point) => onColour(colourAt(scene, recipe, toPage(at))) };
  const touch = { filter: {}, eraser: painting, brush: painting, dropper }[tools.tool];

  return (
    <>
      <ZoomFrame zoom={zoom} {...touch}>
        {/* In P3, an iPhone's default, Skia takes the lighting for a colour and blanks pictures. */}
        <Canvas colorSpace="srgb" style={styles.fill}>
          <Group transform={transform}>
            <Picture picture={page} />
            <Picture picture={wet} />
          </Group>
        </Canvas>
        <Pinned
          zoom={zoom}
          place={{ x: SPACE.sm, y: SPACE.sm, w, h }}
          accessible
          role="img"
          aria-label={t("edit.preview")}
        />
      </ZoomFrame>
      <BrushRing size={tools.size} />
      <ZoomPill scale={scale} onScale={zoom.scaleTo} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
