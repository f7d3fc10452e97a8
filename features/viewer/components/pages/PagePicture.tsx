// A picture from the engine. No cache keeps it, in memory or on disk.
import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export function PagePicture({ uri, onLoad }: { uri: string; onLoad?(): void }) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit="fill"
      draggable={false}
      onLoad={onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
}
