// A picture from the data folder. It is cached in memory only, so a deleted page leaves no copy.
import { Image, type ImageProps } from "expo-image";

import { useApp } from "@/hooks/useApp";

export function StoredImage({ path, ...rest }: Omit<ImageProps, "source"> & { path: string }) {
  const uri = useApp().files.uri(path);
  return (
    <Image
      accessibilityLabel=""
      contentFit="contain"
      draggable={false}
      {...rest}
      source={{ uri }}
      recyclingKey={path}
      cachePolicy="memory"
    />
  );
}
