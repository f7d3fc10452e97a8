// The picture of a switch. The whole row around it is the control, so that it is one large target.
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";

export function Toggle({ on }: { on: boolean }) {
  const { colors, duration } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: on ? colors.primary : colors.outline }]}>
      <Animated.View
        style={{
          ...styles.thumb,
          backgroundColor: colors.card,
          transform: [{ translateX: on ? 20 : 0 }],
          transitionProperty: "transform",
          transitionDuration: duration,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
