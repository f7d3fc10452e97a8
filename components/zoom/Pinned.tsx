// A view that keeps to its place in a zoom frame's content. Each has a transform of its own, as
// one transform for 500 pages would pass what a phone's 32-bit floats can place to the pixel.
import { StyleSheet, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Rect } from "@/types/geometry";

import type { Zoom } from "./useZoom";

interface Props extends ViewProps {
  zoom: Zoom;
  place: Rect;
  /** The zoom for which the view is laid out, and at which a picture in it is sharp. */
  sharpAt?: number;
}

export function Pinned({ zoom: { pose }, place, sharpAt = 1, style, ...rest }: Props) {
  const { x: left, y: top, w, h } = place;
  const following = useAnimatedStyle(() => {
    "worklet";
    const { x, y, scale } = pose.get();
    return {
      transform: [
        { translateX: x + left * scale },
        { translateY: y + top * scale },
        { scale: scale / sharpAt },
      ],
    };
  });
  const size = { width: w * sharpAt, height: h * sharpAt };
  return <Animated.View {...rest} style={[styles.pinned, size, style, following]} />;
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", left: 0, top: 0, transformOrigin: "left top" },
});
