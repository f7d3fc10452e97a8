// The whole photo on the board. Skia's Image would leave its print jagged at this size.
import { createPicture, Group, Picture, Skia } from "@shopify/react-native-skia";
import { PixelRatio } from "react-native";

import { longerSide } from "@/core/geometry/sizes";
import { drawPage, INITIAL_RECIPE, layOut, type Scene } from "@/services/imaging";
import type { Recipe } from "@/types/recipe";

import type { Board } from "./board";

const AS_TAKEN: Recipe = { ...INITIAL_RECIPE, filter: "original" };

export function Photo({ scene, board: { matrix, room } }: { scene: Scene; board: Board }) {
  const layout = layOut(scene.photoSize, AS_TAKEN);
  const shrunk = longerSide(layout.size) / (Math.max(room.w, room.h) * PixelRatio.get());
  const picture = createPicture((canvas) => {
    canvas.concat(Skia.Matrix(layout.toPhoto));
    drawPage(canvas, scene, AS_TAKEN, layout, shrunk);
  }, scene.photoSize);
  return (
    <Group matrix={matrix}>
      <Picture picture={picture} />
    </Group>
  );
}
