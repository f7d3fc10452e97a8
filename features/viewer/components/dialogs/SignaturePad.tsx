// Where the user draws the signature that is kept.
import { Canvas } from "@shopify/react-native-skia";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { ColourDots } from "@/components/ColourDots";
import { Footer } from "@/components/Footer";
import { attempt, FullPanel } from "@/components/overlay";
import { Segments } from "@/components/Segments";
import { Text } from "@/components/Text";
import { INK_SWATCHES } from "@/constants/swatches";
import { COLUMN, FIXED, PALETTES, SPACE } from "@/constants/theme";
import { extendStroke, inkFrom } from "@/core/annotations";
import { useApp } from "@/hooks/useApp";
import { keepSignature } from "@/services/annotations";
import type { InkMark } from "@/types/annotations";
import type { Point } from "@/types/geometry";

import { InkShape } from "../pages/MarkShape";

/** In dp on the pad, which is about twice as wide as a signature on a page. */
const PENS = [
  { name: "thin", value: 2 },
  { name: "medium", value: 3 },
  { name: "thick", value: 5 },
] as const;

export function SignaturePad({ onClose }: { onClose(kept?: InkMark): void }) {
  const { t } = useTranslation();
  const { db } = useApp();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [width, setWidth] = useState<number>(PENS[1].value);
  const [color, setColor] = useState(INK_SWATCHES[0].color);
  const drawn: InkMark | null =
    strokes.length > 0 ? { kind: "signature", color, ...inkFrom(strokes, width) } : null;

  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(true)
    .onBegin(({ x, y }) => setStrokes((old) => [...old, [{ x, y }]]))
    .onUpdate((finger) =>
      setStrokes((old) =>
        old.map((stroke, at) => (at === old.length - 1 ? extendStroke(stroke, finger, 1) : stroke)),
      ),
    );

  async function keep() {
    if (!drawn) return;
    await keepSignature(db, drawn);
    onClose(drawn);
  }

  return (
    <FullPanel title={t("viewer.signature.draw")} onClose={onClose}>
      <View style={styles.body}>
        <GestureDetector gesture={pen}>
          <View
            accessible
            role="img"
            aria-label={t("viewer.signature.pad")}
            collapsable={false}
            style={styles.pad}
          >
            <View style={styles.line} />
            <Canvas style={styles.canvas}>{drawn && <InkShape mark={drawn} />}</Canvas>
          </View>
        </GestureDetector>
        <Text size={13} soft centred>
          {t("viewer.signature.kept")}
        </Text>
        <Segments
          label={t("viewer.signature.width")}
          options={PENS.map(({ name, value }) => ({ value, label: t(`viewer.signature.${name}`) }))}
          chosen={width}
          onChange={setWidth}
        />
        <View style={styles.colours}>
          <ColourDots swatches={INK_SWATCHES} chosen={color} onChange={setColor} />
        </View>
      </View>
      <Footer
        buttons={[
          { label: t("common.clear"), disabled: !drawn, onPress: () => setStrokes([]) },
          { label: t("viewer.signature.place"), disabled: !drawn, onPress: () => attempt(keep) },
        ]}
      />
    </FullPanel>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    width: "100%",
    maxWidth: COLUMN,
    alignSelf: "center",
    justifyContent: "center",
    gap: 12,
    padding: SPACE.md,
  },
  pad: {
    height: 240,
    flexShrink: 1,
    overflow: "hidden",
    borderRadius: 12,
    borderWidth: 1,
    borderColor: PALETTES.light.outline,
    backgroundColor: FIXED.white,
  },
  line: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    top: "70%",
    height: 1,
    backgroundColor: PALETTES.light.outline,
  },
  canvas: { flex: 1 },
  colours: { alignItems: "center" },
});
