// A whole number on a slider, with a button at each end for those who cannot drag.
import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TARGET } from "@/constants/theme";
import { clamp } from "@/core/geometry/rects";
import { useTheme } from "@/hooks/useTheme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface Props {
  label: string;
  min: number;
  max: number;
  value: number;
  /** How far each button moves the value. */
  nudge?: number;
  onChange(value: number): void;
  /** Called once the finger lifts, and after each button press. */
  onSettle?(value: number): void;
}

export function Range({ label, min, max, value, nudge = 1, onChange, onSettle }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function move(by: number) {
    const next = clamp(value + by, min, max);
    onChange(next);
    onSettle?.(next);
  }

  return (
    <View style={styles.row}>
      <View style={styles.reading}>
        <Text size={12} soft>
          {label}
        </Text>
        <Text size={14} weight="semibold">
          {value}
        </Text>
      </View>
      <IconButton
        icon="minus"
        label={t("common.less", { what: label })}
        disabled={value <= min}
        onPress={() => move(-nudge)}
      />
      <Slider
        accessibilityLabel={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        onValueChange={onChange}
        onSlidingComplete={onSettle}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <IconButton
        icon="plus"
        label={t("common.more", { what: label })}
        disabled={value >= max}
        onPress={() => move(nudge)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  reading: { minWidth: 64, maxWidth: "35%" },
  slider: { flex: 1, height: TARGET },
});
