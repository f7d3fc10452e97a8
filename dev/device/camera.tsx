// A camera that looks at the sample pages in turn, or through the webcam when asked to.

import { Chip } from "@/components/Chip";
import { toast } from "@/components/overlay";
import type { Camera, PermissionState, PreviewProps } from "@/types/device";
import { type CSSProperties, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { outsideFile, sampleFile } from "./outside";
import { browserPermission } from "./permission";
import { SAMPLE_PHOTOS } from "../samples/catalogue";

/** Outlives the preview, so that a later visit goes on with the next sample. */
let shots = 0;
const countShot = () => ++shots;

async function frameOf(video: HTMLVideoElement) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return outsideFile(
    await canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 }),
    "webcam.jpg",
  );
}

function Preview({ ref, torch, onReady }: PreviewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [webcam, setWebcam] = useState<MediaStream | null>(null);
  const [shown, setShown] = useState(shots);
  const sampleAt = (count: number) => SAMPLE_PHOTOS[count % SAMPLE_PHOTOS.length].file;

  useImperativeHandle(ref, () => ({
    shoot() {
      if (video.current) return frameOf(video.current);
      const count = countShot();
      setShown(count);
      return sampleFile(sampleAt(count - 1));
    },
  }));

  useEffect(() => {
    if (video.current) video.current.srcObject = webcam;
    return () => webcam?.getTracks().forEach((track) => track.stop());
  }, [webcam]);

  function switchSource() {
    if (webcam) return setWebcam(null);
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: "environment", width: { ideal: 4096 } } })
      .then(setWebcam, () => toast("No webcam can be used, so the samples stay."));
  }

  const look: CSSProperties = { ...FILL, filter: torch ? "brightness(1.2)" : undefined };
  return (
    <View style={StyleSheet.absoluteFill}>
      {webcam ? (
        <video ref={video} autoPlay muted playsInline style={look} />
      ) : (
        <img
          alt=""
          src={`/samples/${sampleAt(shown)}`}
          onLoad={onReady}
          draggable={false}
          style={look}
        />
      )}
      <Chip
        role="button"
        icon="swap-horizontal"
        label={webcam ? "Samples" : "Webcam"}
        onPress={switchSource}
        style={styles.source}
      />
    </View>
  );
}

/** The samples need no permission, so only a refusal counts. */
async function state(): Promise<PermissionState> {
  return (await browserPermission("camera")) === "denied" ? "denied" : "granted";
}

export const camera: Camera = { permission: { state, request: state }, Preview };

const FILL: CSSProperties = { width: "100%", height: "100%", objectFit: "contain" };

const styles = StyleSheet.create({ source: { position: "absolute", left: 8, bottom: 2 } });
