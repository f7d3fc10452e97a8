// The sheet in which any colour can be mixed.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ColorPicker, { HueSlider, Panel1, Preview } from "reanimated-color-picker";

import { present, Sheet } from "@/components/overlay";
import { SPACE, TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

function ColourSheet({ start, onClose }: { start: string; onClose(color?: string): void }) {
  const { t } = useTranslation();
  const { duration } = useTheme();
  const [color, setColor] = useState(start);
  return (
    <Sheet
      title={t("edit.mixColour")}
      onClose={onClose}
      buttons={[{ label: t("edit.useColour"), onPress: () => onClose(color) }]}
    >
      <ColorPicker
        value={start}
        boundedThumb
        sliderThickness={TARGET}
        thumbAnimationDuration={duration}
        onCompleteJS={({ hex }) => setColor(hex.toUpperCase())}
        style={styles.picker}
      >
        <Preview hideText style={styles.preview} />
        <Panel1 accessibilityLabel={t("edit.shade")} style={styles.rounded} />
        <HueSlider accessibilityLabel={t("edit.hue")} style={styles.rounded} />
      </ColorPicker>
    </Sheet>
  );
}

/** Gives #RRGGBB, or undefined if the user backs out. */
export function mixColour(start: string): Promise<string | undefined> {
  return present<string>((close) => <ColourSheet start={start} onClose={close} />);
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.md },
  preview: { height: 36, borderRadius: 12 },
  rounded: { borderRadius: 12 },
});
