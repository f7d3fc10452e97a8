// The window in which content is slid and zoomed. Its children stay put unless they are Pinned.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Zoom } from "./useZoom";
import { useZoomGestures, type ZoomTool } from "./useZoomGestures";

interface Props extends ZoomTool {
  zoom: Zoom;
  children: ReactNode;
}

export function ZoomFrame({ zoom, children, ...tool }: Props) {
  return (
    <GestureDetector gesture={useZoomGestures(zoom, tool)}>
      <View testID="zoom-frame" collapsable={false} style={styles.frame}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
});
