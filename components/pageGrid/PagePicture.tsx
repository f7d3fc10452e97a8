// A page's small picture, fitted into its parent. A turn shows at once, ahead of the pixels.
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { turnSize } from "@/core/geometry/turns";
import { useTheme } from "@/hooks/useTheme";
import type { Rotation } from "@/types/geometry";

import { Spinner } from "../Spinner";

export interface Picture {
  /** An image that fills its parent; nothing until there is one. */
  image: ReactNode;
  turn: Rotation;
  /** Whether the app is still working on how the page looks. */
  busy?: boolean;
}

export function PagePicture({ image, turn, busy }: Picture) {
  const { colors } = useTheme();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View
        style={[styles.image, turnSize(frame, turn), { transform: [{ rotate: `${turn}deg` }] }]}
      >
        {image}
      </View>
      {busy && (
        <View style={[styles.busy, { backgroundColor: colors.card }]}>
          <Spinner small />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  image: { position: "absolute" },
  busy: { width: 32, height: 32, borderRadius: 16 },
});
