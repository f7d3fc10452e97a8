// The largest 3:4 frame that fits, since iOS crops each shot to the shape of its preview.
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { LiveText } from "@/components/LiveText";
import { FIXED, SHADOWS, SPACE } from "@/constants/theme";
import { fitInto, wholeOf } from "@/core/geometry/rects";
import { useTheme } from "@/hooks/useTheme";

const SENSOR = { width: 3, height: 4 };

interface Props {
  counter?: string;
  /** The frame flashes whenever this grows, unless animations are reduced. */
  shots: number;
  /** Outlines where an ID card should lie. */
  card?: boolean;
  children: ReactNode;
}

export function Viewfinder({ counter, shots, card, children }: Props) {
  const { duration, reduceMotion } = useTheme();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { w: width, h: height } = fitInto(SENSOR, wholeOf(room));
  const opacity = useSharedValue(0);

  useEffect(() => {
    if (shots === 0 || reduceMotion) return;
    opacity.set(withSequence(withTiming(0.8, { duration: 0 }), withTiming(0, { duration })));
  }, [shots, reduceMotion, duration, opacity]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.frame, { width, height }]}>
        <View style={StyleSheet.absoluteFill}>{width > 0 && children}</View>
        <Animated.View
          testID="shutter-flash"
          style={[StyleSheet.absoluteFill, styles.flash, { opacity }]}
        />
        {card && <View style={styles.card} />}
        {counter !== undefined && (
          <View style={styles.counter}>
            <LiveText size={14} weight="semibold" color={FIXED.white}>
              {counter}
            </LiveText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: FIXED.black,
  },
  flash: { backgroundColor: FIXED.white, pointerEvents: "none" },
  card: {
    width: "80%",
    aspectRatio: 85.6 / 54,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: FIXED.white,
    boxShadow: SHADOWS.large,
    pointerEvents: "none",
  },
  counter: {
    position: "absolute",
    top: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: 20,
    backgroundColor: FIXED.pill,
    pointerEvents: "none",
  },
});
