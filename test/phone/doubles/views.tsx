// The native views: expo-camera's, react-native-pdf's and react-native-webview's.
import fs from "node:fs";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import { android, cached, disk, pathOf } from "./handset";
import { nodeEngine } from "../../support/engine";

/** Runs once, a moment after mounting, as a native view's first event does. */
function useStart(start) {
  const begin = useEffectEvent(start);
  useEffect(() => {
    const stopping = Promise.resolve().then(() => begin());
    return () => void stopping.then((stop) => stop?.());
  }, []);
}

/** The names of the views that throw when they are drawn. */
export const crashing = new Set();

function NativeView(props) {
  if (crashing.has(props.testID)) throw new Error(`The ${props.testID} crashed`);
  return <View {...props} />;
}

/** On Android, as it is once an earlier "Only this time" has run out. */
const cameraPermission = {
  status: android ? "denied" : "undetermined",
  granted: false,
  canAskAgain: true,
};

/** Small, since Skia draws it without a GPU here. */
async function smallPhoto() {
  const canvas = createCanvas(450, 600);
  canvas
    .getContext("2d")
    .drawImage(await loadImage(fs.readFileSync("dev/public/samples/invoice.jpg")), 0, 0, 450, 600);
  return canvas.encode("jpeg");
}

function CameraView({ ref, ...props }) {
  const ready = useRef(false);
  useStart(() => {
    ready.current = true;
    props.onCameraReady();
  });
  useImperativeHandle(ref, () => ({
    async takePictureAsync() {
      if (!ready.current) return new Promise(() => {});
      const jpeg = await smallPhoto();
      return !android && jpeg.length > disk.free ? {} : { uri: cached("Camera", jpeg) };
    },
  }));
  return <NativeView testID="camera" {...props} />;
}

export const expoCamera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: async () => cameraPermission,
    requestCameraPermissionsAsync: async () =>
      Object.assign(cameraPermission, { status: "granted", granted: true }),
  },
};

export const pdfLoads = jest.fn();

/** Any change of a native prop loads the file again, and on iOS a resize applies them anew. */
export function Pdf({ ref, ...props }) {
  const nativeProps = JSON.stringify(props);
  useEffect(() => void pdfLoads(JSON.parse(nativeProps)), [nativeProps]);
  useStart(() => {
    if (!fs.existsSync(pathOf(props.source.uri))) return props.onError(new Error("Load failed"));
    props.onPageChanged(props.page);
    props.onLoadComplete?.();
  });
  useImperativeHandle(ref, () => ({ setPage: (page) => props.onPageChanged(page) }));
  const onResize = () => android || props.page === 1 || props.onPageChanged(props.page);
  return <NativeView testID="reader" onResize={onResize} {...props} />;
}

/** Runs the real worker in Node. The host page itself is tested in Chromium. */
export function WebView({ ref, ...props }) {
  const link = useRef(null);
  useStart(async () => {
    const { source, allowFileAccess, allowFileAccessFromFileURLs, allowingReadAccessToURL } = props;
    const readable = android ? allowFileAccess : source.uri.startsWith(allowingReadAccessToURL);
    if (!readable || !fs.existsSync(pathOf(source.uri))) return props.onError();
    const onMessage = (data) => props.onMessage({ nativeEvent: { data } });
    if (!allowFileAccessFromFileURLs) return onMessage("died");
    const onDeath = android ? props.onRenderProcessGone : props.onContentProcessDidTerminate;
    link.current = await nodeEngine(pathOf(allowingReadAccessToURL)).start({ onMessage, onDeath });
    onMessage("ready");
    return link.current.stop;
  });
  useImperativeHandle(ref, () => ({ postMessage: (text) => link.current?.send(text) }));
  return <View testID="engine" {...props} />;
}
