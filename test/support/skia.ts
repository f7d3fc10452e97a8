// Gives the services Skia's real drawing API, on CanvasKit, without the rest of React Native.
jest.mock("@shopify/react-native-skia", () => ({
  ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
  Skia: require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(global.CanvasKit),
}));

module.exports = async () => {
  global.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
};
