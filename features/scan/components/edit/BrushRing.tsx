// Shows the brush at its true size over the page, for a moment after the size changes.
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED } from "@/constants/theme";

const SHOWN_MS = 900;

export function BrushRing({ size }: { size: number }) {
  const [settled, setSettled] = useState(size);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(size), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [size]);

  if (size === settled) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <View style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  ring: { borderWidth: 2, borderColor: FIXED.handle, backgroundColor: FIXED.white },
});
