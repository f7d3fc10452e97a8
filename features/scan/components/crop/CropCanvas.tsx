// The photo with the crop over it: what is cut off is dimmed.
import { Canvas, FillType, Path, Points, Skia } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue } from "react-native-reanimated";

import { FIXED } from "@/constants/theme";
import { wholeQuad } from "@/core/geometry/quads";
import type { Scene } from "@/services/imaging";
import type { Quad } from "@/types/geometry";

import type { Board } from "./board";
import { gripPoint, GRIPS } from "./grips";
import { Handle } from "./Handle";
import { Loupe } from "./Loupe";
import { Photo } from "./Photo";
import { type GripEvents, useGripDrag } from "./useGripDrag";

interface Props extends GripEvents {
  scene: Scene;
  board: Board;
  /** In dp. */
  shown: Quad;
  grip: number;
}

export function CropCanvas({ scene, board, shown, grip, ...events }: Props) {
  const { t } = useTranslation();
  const { gesture, quad, hold } = useGripDrag(shown, board.room, events);
  const whole = board.toScreen(wholeQuad(scene.photoSize));

  const outline = useDerivedValue(() => {
    "worklet";
    return [...quad.get(), quad.get()[0]];
  });
  const cutOff = useDerivedValue(() => {
    "worklet";
    const both = Skia.PathBuilder.Make().addPoly(whole, true).addPoly(quad.get(), true);
    return both.setFillType(FillType.EvenOdd).build();
  });
  const focus = useDerivedValue(() => {
    "worklet";
    const held = hold.get();
    return held && gripPoint(quad.get(), held.grip);
  });

  const photo = <Photo scene={scene} board={board} />;
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t("crop.photo")} style={styles.fill}>
        <Canvas style={styles.fill}>
          {photo}
          <Path path={cutOff} color={FIXED.scrim} />
          <Points points={outline} mode="polygon" color={FIXED.white} strokeWidth={4} />
          <Points points={outline} mode="polygon" color={FIXED.handle} strokeWidth={2} />
          {GRIPS.map((name, at) => (
            <Handle key={name} quad={quad} grip={at} chosen={at === grip} />
          ))}
          <Loupe frame={board.frame} focus={focus} outline={outline}>
            {photo}
          </Loupe>
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
