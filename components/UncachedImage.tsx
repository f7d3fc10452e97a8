// A picture of a page that fills its parent. No cache keeps it, in memory or on disk.
import { Image, type ImageProps } from "expo-image";
import { StyleSheet } from "react-native";

export function UncachedImage({ uri, ...rest }: Omit<ImageProps, "source"> & { uri: string }) {
  return (
    <Image
      accessibilityLabel=""
      contentFit="fill"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...rest}
      source={{ uri }}
      cachePolicy="none"
    />
  );
}
