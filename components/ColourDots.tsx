// A row of colours to choose from.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Swatch } from "@/constants/swatches";
import { useTheme } from "@/hooks/useTheme";

import { Touchable } from "./Touchable";

interface Props {
  swatches: Swatch[];
  chosen: string;
  onChange(color: string): void;
  /** The ring around the chosen dot, where the ground is not the theme's. */
  ring?: string;
}

export function ColourDots({ swatches, chosen, onChange, ring }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={styles.row}>
      {swatches.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`colours.${name}`)}
          aria-checked={color === chosen}
          onPress={() => onChange(color)}
        >
          <View style={[styles.ring, color === chosen && { borderColor: ring ?? colors.text }]}>
            <View style={[styles.dot, { backgroundColor: color, borderColor: colors.outline }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  ring: {
    alignSelf: "center",
    padding: 3,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: "transparent",
  },
  dot: { width: 24, height: 24, borderRadius: 12, borderWidth: 1 },
});
