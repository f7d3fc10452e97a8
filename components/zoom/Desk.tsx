// The ground that pages lie on. It fills its parent, and draws its content once it knows its size.
import { type ReactNode, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import type { Size } from "@/types/geometry";

export function Desk({ children }: { children(frame: Size): ReactNode }) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState<Size>();

  function measure({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A screen that another covers may be given no room, and must not lose its place for that.
    if (width > 0 && height > 0) setFrame({ width, height });
  }

  return (
    <View onLayout={measure} style={{ flex: 1, backgroundColor: colors.desk }}>
      {frame && children(frame)}
    </View>
  );
}
