// A first page, cut to its frame from the top, where the heading is.
import { StyleSheet, View, type ViewProps } from "react-native";

import { StoredImage } from "@/components/StoredImage";
import { useTheme } from "@/hooks/useTheme";

export function Thumbnail({ path, style, children }: ViewProps & { path: string }) {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.muted, borderColor: colors.border };
  return (
    <View style={[styles.frame, ground, style]}>
      <StoredImage
        path={path}
        contentFit="cover"
        contentPosition="top"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
