// One finger drags the nearest corner or side. The outline follows on the UI thread, and React
// hears of it only when the finger lifts.
import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TARGET } from "@/constants/theme";
import { distance } from "@/core/geometry/quads";
import type { Point, Quad, Rect } from "@/types/geometry";

import { gripPoint, GRIPS, moveGrip } from "./grips";

export interface GripEvents {
  onGrip(grip: number): void;
  onMoved(quad: Quad): void;
}

interface Hold {
  grip: number;
  /** The finger and the quad, as they were at the first touch. */
  from: Point;
  quad: Quad;
}

export function useGripDrag(settled: Quad, room: Rect, { onGrip, onMoved }: GripEvents) {
  const quad = useSharedValue(settled);
  const hold = useSharedValue<Hold | null>(null);

  useEffect(() => {
    if (!hold.get()) quad.set(settled);
  }, [hold, quad, settled]);

  const follow = (finger: Point) => {
    "worklet";
    const held = hold.get();
    if (!held) return;
    const by = { x: finger.x - held.from.x, y: finger.y - held.from.y };
    quad.set(moveGrip(held.quad, held.grip, by, room));
  };

  const gesture = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      "worklet";
      const gaps = GRIPS.map((_, grip) => distance(gripPoint(quad.get(), grip), { x, y }));
      const grip = gaps.indexOf(Math.min(...gaps));
      if (gaps[grip] > TARGET) return;
      hold.set({ grip, from: { x, y }, quad: quad.get() });
      scheduleOnRN(onGrip, grip);
    })
    .onStart(follow)
    .onUpdate(follow)
    .onEnd(() => {
      "worklet";
      if (hold.get()) scheduleOnRN(onMoved, quad.get());
    })
    .onFinalize(() => {
      "worklet";
      hold.set(null);
    });

  return { gesture, quad, hold };
}
