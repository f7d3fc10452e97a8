// The preview and the shutter, on expo-camera.
import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import { MIME } from "@/constants/files";
import type { Camera, PreviewProps } from "@/types/device";
import type { OutsideFile } from "@/types/files";

import { permissionFrom } from "./permission";
import { writing } from "./space";

async function shootWith(view: CameraView | null): Promise<OutsideFile> {
  // Unprocessed, Android stores the sensor's JPEG with its orientation tag, and decodes nothing.
  const shot = await view?.takePictureAsync({ skipProcessing: true, quality: 0.92 });
  // iOS resolves without an address when it could not write the file.
  if (!shot?.uri) throw new Error("The camera stored no picture");
  const { uri, name, size } = new File(shot.uri);
  return { uri, name, size, mimeType: MIME.jpeg };
}

function Preview({ ref, torch, onReady, onError }: PreviewProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ shoot: () => writing(() => shootWith(view.current)) }), []);
  return (
    <CameraView
      ref={view}
      facing="back"
      ratio="4:3"
      enableTorch={torch}
      // The screen draws its own flash, which Reduce animations can turn off.
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  permission: permissionFrom(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview,
};
