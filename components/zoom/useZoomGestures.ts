// Two fingers always slide and zoom. One finger slides too, unless a tool takes it.
import { Gesture, type TouchData } from "react-native-gesture-handler";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION } from "@/constants/theme";
import { distanceTo } from "@/core/geometry/boxes";
import type { Point, Rect } from "@/types/geometry";

import { confine, contentPoint, nextStop, type Pose, poseWith, type Stage } from "./pose";
import type { Zoom } from "./useZoom";

/** In the content's own units. A second finger cancels a drag. */
export interface Drag {
  phase: "start" | "move" | "end" | "cancel";
  from: Point;
  to: Point;
}

export interface ZoomTool {
  /** Takes one finger from sliding, and turns the double tap off so that taps come at once. */
  onDrag?(drag: Drag): void;
  /** Where a drag must start to be the tool's; anywhere by default. */
  dragAreas?: Rect[];
  onTap?(at: Point): void;
}

/** In dp: a finger that moves less has tapped. A tool must notice small strokes, such as a comma. */
const SLOP = { reading: 10, tool: 4 };

/** A flick coasts about as far as it does in the platforms' own lists. */
const COAST_MS = 1500;

function handOf([a, b]: TouchData[]) {
  "worklet";
  const span = Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, span };
}

/** A cubic ease starts at three times its mean speed, so this takes over at the finger's speed. */
function coast(from: Pose, velocity: Point, stage: Stage): Pose {
  "worklet";
  const [across, down] = [(velocity.x * COAST_MS) / 3000, (velocity.y * COAST_MS) / 3000];
  const to = confine({ x: from.x + across, y: from.y + down, scale: from.scale }, stage);
  const share = Math.hypot(to.x - from.x, to.y - from.y) / Math.max(1, Math.hypot(across, down));
  const easing = Easing.out(Easing.cubic);
  return withTiming(
    { ...to },
    { duration: COAST_MS * share, easing, reduceMotion: ReduceMotion.Never },
  );
}

export function useZoomGestures({ pose, stage }: Zoom, { onDrag, dragAreas, onTap }: ZoomTool) {
  /** What two fingers hold: a point of the content, and the scale for each dp between them. */
  const grip = useSharedValue<{ point: Point; scalePerSpan: number } | null>(null);
  /** The scale when a second finger joined this touch; null while there has been only one. */
  const pinchedAt = useSharedValue<number | null>(null);
  const dragFrom = useSharedValue<Point | null>(null);
  const slop = onDrag ? SLOP.tool : SLOP.reading;

  const tellTool = (phase: Drag["phase"], finger: Point) => {
    "worklet";
    const from = dragFrom.get();
    if (from && onDrag) scheduleOnRN(onDrag, { phase, from, to: contentPoint(pose.get(), finger) });
    return from !== null;
  };

  const pan = Gesture.Pan()
    .minDistance(slop)
    .averageTouches(true)
    .onTouchesDown(({ allTouches }) => {
      "worklet";
      cancelAnimation(pose);
      if (allTouches.length === 1) {
        const from = contentPoint(pose.get(), allTouches[0]);
        const taken = dragAreas?.some((area) => distanceTo(area, from) === 0) ?? true;
        dragFrom.set(onDrag && taken ? from : null);
        pinchedAt.set(null);
        return;
      }
      tellTool("cancel", allTouches[0]);
      dragFrom.set(null);
      const [hand, now] = [handOf(allTouches), pose.get()];
      grip.set({ point: contentPoint(now, hand), scalePerSpan: now.scale / hand.span });
      pinchedAt.set(now.scale);
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      const held = grip.get();
      if (!held || allTouches.length < 2) return;
      const hand = handOf(allTouches);
      pose.set(confine(poseWith(held.point, hand, held.scalePerSpan * hand.span), stage));
    })
    .onTouchesUp(() => {
      "worklet";
      grip.set(null);
    })
    .onStart((finger) => {
      "worklet";
      tellTool("start", finger);
    })
    .onChange((finger) => {
      "worklet";
      if (grip.get() || tellTool("move", finger)) return;
      const { x, y, scale } = pose.get();
      pose.set(confine({ x: x + finger.changeX, y: y + finger.changeY, scale }, stage));
    })
    .onEnd((finger, lifted) => {
      "worklet";
      if (tellTool(lifted ? "end" : "cancel", finger) || !lifted) return;
      // Fingers leave a pinch at speed, which is no flick.
      const now = pose.get();
      if (Math.abs(now.scale / (pinchedAt.get() ?? now.scale) - 1) > 0.1) return;
      pose.set(coast(now, { x: finger.velocityX, y: finger.velocityY }, stage));
    })
    .onFinalize(() => {
      "worklet";
      grip.set(null);
    });

  const tap = Gesture.Tap()
    .maxDistance(slop)
    .onEnd((finger, tapped) => {
      "worklet";
      if (!tapped || !onTap || pinchedAt.get() !== null) return;
      scheduleOnRN(onTap, contentPoint(pose.get(), finger));
    });

  const doubleTap = Gesture.Tap()
    .enabled(!onDrag)
    .numberOfTaps(2)
    .maxDelay(300)
    .onEnd((finger, tapped) => {
      "worklet";
      if (!tapped || pinchedAt.get() !== null) return;
      const now = pose.get();
      const wanted = poseWith(contentPoint(now, finger), finger, nextStop(now.scale));
      pose.set(withTiming({ ...confine(wanted, stage) }, { duration: TRANSITION }));
    });

  return Gesture.Race(pan, Gesture.Exclusive(doubleTap, tap));
}
