// The size of the eraser or the brush, and the brush's colour.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ColourDots } from "@/components/ColourDots";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { Range } from "@/components/Range";
import { BRUSH_SIZE } from "@/constants/limits";
import { INK_SWATCHES } from "@/constants/swatches";
import { useTheme } from "@/hooks/useTheme";

import { mixColour } from "./mixColour";
import { PanelRow } from "./PanelRow";
import type { Tools } from "../../store/edit/tools";

interface Props {
  tools: Tools;
  onChange(changes: Partial<Tools>): void;
}

function Colours({ tools: { color }, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.colours}>
      <ColourDots
        swatches={INK_SWATCHES}
        chosen={color}
        onChange={(chosen) => onChange({ color: chosen })}
      />
      <View>
        <IconButton
          icon="palette-outline"
          label={t("edit.mixColour")}
          onPress={async () => onChange({ color: (await mixColour(color)) ?? color })}
        />
        <View style={[styles.inHand, { backgroundColor: color, borderColor: colors.outline }]} />
      </View>
      <IconButton
        icon="eyedropper"
        label={t("edit.pickColour")}
        onPress={() => onChange({ tool: "dropper" })}
      />
    </View>
  );
}

export function BrushOptions({ tools, onChange }: Props) {
  const { t } = useTranslation();
  const picking = tools.tool === "dropper";
  return (
    <>
      {tools.tool === "brush" ? (
        <Colours tools={tools} onChange={onChange} />
      ) : (
        <PanelRow
          button={
            picking && (
              <IconButton
                icon="close"
                label={t("common.close")}
                onPress={() => onChange({ tool: "brush" })}
              />
            )
          }
        >
          <LiveText size={13} soft>
            {t(picking ? "edit.dropperHint" : "edit.eraserHint")}
          </LiveText>
        </PanelRow>
      )}
      <PanelRow>
        <Range
          label={t("edit.size")}
          {...BRUSH_SIZE}
          nudge={5}
          value={tools.size}
          onChange={(size) => onChange({ size })}
        />
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  colours: { flexDirection: "row", justifyContent: "center" },
  inHand: {
    position: "absolute",
    left: 10,
    right: 10,
    bottom: 2,
    height: 7,
    borderRadius: 4,
    borderWidth: 1,
    pointerEvents: "none",
  },
});
