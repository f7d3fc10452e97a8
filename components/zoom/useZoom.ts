// Holds the pose of a zoom frame, for its gestures, its buttons and whatever is drawn in it.
import { useEffect } from "react";
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { TRANSITION } from "@/constants/theme";

import { confine, contentPoint, type Pose, poseWith, type Stage } from "./pose";

interface Options extends Stage {
  start?: Pose;
  /** Hears each frame of a movement, on the JS thread. */
  onMove?(pose: Pose): void;
}

export interface Zoom {
  stage: Stage;
  pose: SharedValue<Pose>;
  /** About the middle of the frame. */
  scaleTo(scale: number): void;
}

const UNZOOMED = { x: 0, y: 0, scale: 1 };

export function useZoom({ frame, content, start = UNZOOMED, onMove }: Options): Zoom {
  const stage = { frame, content };
  const pose = useSharedValue(confine(start, stage));

  // The frame changes with the keyboard and with the bars around it.
  const { width, height } = frame;
  const { width: across, height: down } = content;
  useEffect(() => {
    const resized = { frame: { width, height }, content: { width: across, height: down } };
    pose.modify((now) => {
      "worklet";
      return { ...now, ...confine(now, resized) };
    });
  }, [pose, width, height, across, down]);

  useAnimatedReaction(
    () => {
      "worklet";
      return pose.get();
    },
    (now) => {
      "worklet";
      if (onMove) scheduleOnRN(onMove, now);
    },
  );

  return {
    stage,
    pose,
    scaleTo(scale) {
      const middle = { x: width / 2, y: height / 2 };
      const wanted = poseWith(contentPoint(pose.get(), middle), middle, scale);
      pose.set(withTiming({ ...confine(wanted, stage) }, { duration: TRANSITION }));
    },
  };
}
