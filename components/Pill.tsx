// A count that floats over a page or the camera.
import { StyleSheet, View, type ViewProps } from "react-native";

import { FIXED } from "@/constants/theme";

import { Text } from "./Text";

export function Pill({ text, style }: { text: string; style?: ViewProps["style"] }) {
  return (
    <View style={[styles.pill, style]}>
      <Text size={14} weight="semibold" color={FIXED.white} aria-live="polite">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    borderRadius: 20,
    paddingVertical: 8,
    paddingHorizontal: 16,
    backgroundColor: FIXED.pill,
    pointerEvents: "none",
  },
});
