// Signing: draw a signature or take the kept one, then place it, chosen and ready to be moved.
import { Canvas } from "@shopify/react-native-skia";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { attempt, confirm, present, Sheet } from "@/components/overlay";
import { Row } from "@/components/Row";
import { FIXED, PALETTES, SPACE } from "@/constants/theme";
import { moveMark, placeSignature } from "@/core/annotations";
import { fitInto, wholeOf } from "@/core/geometry/rects";
import { useApp } from "@/hooks/useApp";
import { forgetSignature, keptSignature } from "@/services/annotations";
import type { InkMark } from "@/types/annotations";

import { SignaturePad } from "./SignaturePad";
import { adding } from "../../store/strokes";
import { chooseMark, middleOfView, type PagePoint, setMode, type Visit } from "../../store/visit";
import { InkShape } from "../pages/MarkShape";

/** In dp: fits the narrowest phone. */
const PREVIEW = { width: 240, height: 96 };

function SignatureSheet({
  kept,
  onClose,
}: {
  kept: InkMark | null;
  onClose(chosen?: InkMark): void;
}) {
  const { t } = useTranslation();
  const { db } = useApp();
  const [redrawing, setRedrawing] = useState(false);

  async function forget() {
    const agreed = await confirm({
      title: t("viewer.signature.forgetTitle"),
      text: t("viewer.signature.forgetHint"),
      action: t("viewer.signature.forget"),
      danger: true,
    });
    if (!agreed) return;
    await forgetSignature(db);
    onClose();
  }

  if (!kept || redrawing) return <SignaturePad onClose={onClose} />;
  const preview = moveMark(kept, ({ w, h }) => fitInto({ width: w, height: h }, wholeOf(PREVIEW)));
  return (
    <Sheet
      title={t("viewer.signature.yours")}
      onClose={onClose}
      buttons={[
        { label: t("viewer.signature.redraw"), onPress: () => setRedrawing(true) },
        { label: t("viewer.signature.place"), onPress: () => onClose(kept) },
      ]}
    >
      <View aria-hidden style={styles.paper}>
        <Canvas style={PREVIEW}>
          <InkShape mark={preview} />
        </Canvas>
      </View>
      <Row
        flush
        danger
        icon="trash-can-outline"
        label={t("viewer.signature.forget")}
        onPress={() => attempt(forget)}
      />
    </Sheet>
  );
}

async function place(visit: Visit, signature: InkMark, { page, at }: PagePoint): Promise<void> {
  const change = adding(visit, page, placeSignature(signature, at, page));
  setMode(visit, "signature");
  chooseMark(visit, change.after[0]);
  await visit.marks.make(change);
}

export async function sign(visit: Visit, where = middleOfView(visit)): Promise<void> {
  const kept = await keptSignature(visit.ctx.db);
  const chosen = await present<InkMark>((close) => <SignatureSheet kept={kept} onClose={close} />);
  if (chosen) await place(visit, chosen, where);
}

/** Places the kept signature once more, without asking. */
export async function signAt(visit: Visit, where: PagePoint): Promise<void> {
  const kept = await keptSignature(visit.ctx.db);
  await (kept ? place(visit, kept, where) : sign(visit, where));
}

const styles = StyleSheet.create({
  paper: {
    alignItems: "center",
    padding: SPACE.md,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: PALETTES.light.border,
    backgroundColor: FIXED.white,
  },
});
