// The largest 3:4 frame that fits, since iOS crops each shot to the shape of its preview.
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useSharedValue, withSequence, withTiming } from "react-native-reanimated";

import { Pill } from "@/components/Pill";
import { FIXED, SPACE } from "@/constants/theme";
import { fitInto, wholeOf } from "@/core/geometry/rects";
import { useTheme } from "@/hooks/useTheme";

const SENSOR = { width: 3, height: 4 };

interface Props {
  counter?: string;
  /** The frame flashes whenever this grows, unless animations are reduced. */
  shots: number;
  children: ReactNode;
}

export function Viewfinder({ counter, shots, children }: Props) {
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
        {width > 0 && children}
        <Animated.View
          testID="shutter-flash"
          style={[StyleSheet.absoluteFill, styles.flash, { opacity }]}
        />
        {counter !== undefined && <Pill text={counter} style={styles.counter} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { position: "absolute", backgroundColor: FIXED.black },
  flash: { backgroundColor: FIXED.white, pointerEvents: "none" },
  counter: { position: "absolute", top: SPACE.sm },
});
