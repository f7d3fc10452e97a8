// The buttons that do what a pinch does. They float at the foot of a zoom frame.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FIXED, SPACE, TARGET } from "@/constants/theme";

import { IconButton } from "../IconButton";
import { MAX_ZOOM } from "./pose";
import { Bar } from "../Bar";

/** Four presses go from the whole width to the closest look. */
const STEP = 1.5;

interface Props {
  scale: number;
  onScale(scale: number): void;
  /** Goes between the two buttons. */
  children?: ReactNode;
}

export function ZoomPill({ scale, onScale, children }: Props) {
  const { t } = useTranslation();
  return (
    <Bar style={styles.pill}>
      <IconButton
        icon="magnify-minus-outline"
        label={t("viewer.zoomOut")}
        color={FIXED.white}
        disabled={scale <= 1}
        onPress={() => onScale(scale / STEP)}
      />
      {children}
      <IconButton
        icon="magnify-plus-outline"
        label={t("viewer.zoomIn")}
        color={FIXED.white}
        disabled={scale >= MAX_ZOOM}
        onPress={() => onScale(scale * STEP)}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    bottom: SPACE.sm,
    alignSelf: "center",
    flexDirection: "row",
    paddingHorizontal: SPACE.xs,
    borderRadius: TARGET,
    backgroundColor: FIXED.toast,
  },
});
