// Hides from the app, and from its libraries, what Node has and a phone's Hermes lacks.
const LACKING = [
  [
    globalThis,
    "Buffer WebAssembly SharedArrayBuffer Atomics crypto MessageChannel BroadcastChannel CompressionStream DecompressionStream",
  ],
  [Intl, "Segmenter PluralRules RelativeTimeFormat ListFormat DisplayNames Locale"],
  [Array.prototype, "toSorted"],
  [Array, "fromAsync"],
  [Object, "groupBy"],
  [Map, "groupBy"],
];

/** The doubles, and what they are built on, stand for native code. */
const NOT_THE_APP =
  /\/test\/(phone|support)\/|node:|node_modules\/(@?jest|expect|better-sqlite3|@napi-rs|canvaskit-wasm|source-map)/;

function hide(owner, name) {
  const value = owner[name];
  Object.defineProperty(owner, name, {
    configurable: true,
    get: () => (NOT_THE_APP.test(new Error().stack.split("\n")[2]) ? value : undefined),
    // A polyfill may take the place.
    set: (polyfill) => Object.defineProperty(owner, name, { value: polyfill, writable: true }),
  });
}

module.exports = async () => {
  // CanvasKit stands for native Skia, and needs more than Expo's decoder, which knows only UTF-8.
  const { TextDecoder } = globalThis;
  globalThis.TextDecoder = require("node:util").TextDecoder;
  globalThis.CanvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  // React Native's own AbortController has no `reason` and no `throwIfAborted`.
  const { AbortController, AbortSignal } = require("abort-controller/dist/abort-controller");
  Object.assign(globalThis, { TextDecoder, AbortController, AbortSignal });
  for (const [owner, names] of LACKING) names.split(" ").forEach((name) => hide(owner, name));
};
