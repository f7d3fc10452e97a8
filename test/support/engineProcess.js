// Runs the engine's real worker script in Node, with the few browser objects that it uses.
const fs = require("node:fs");
const path = require("node:path");
const vm = require("node:vm");

const { createCanvas, ImageData, loadImage } = require("@napi-rs/canvas");

const [root] = process.argv.slice(2);

/** Reads on demand, as a browser's file-backed Blob does. */
class FileBlob {
  constructor(file, start = 0, end = fs.statSync(file).size) {
    Object.assign(this, { file, start, size: Math.max(0, end - start) });
  }
  slice(from = 0, to = this.size) {
    return new FileBlob(this.file, this.start + from, this.start + Math.min(to, this.size));
  }
  readNow() {
    const bytes = new Uint8Array(this.size);
    const handle = fs.openSync(this.file, "r");
    fs.readSync(handle, bytes, 0, this.size, this.start);
    fs.closeSync(handle);
    return bytes.buffer;
  }
  arrayBuffer = async () => this.readNow();
}

function openFile(name) {
  const file = path.join(name.startsWith("engine/") ? "assets" : root, name);
  return fs.existsSync(file) ? new FileBlob(file) : null;
}

let deliver;

Object.assign(globalThis, {
  self: globalThis,
  location: { href: "blob:engine" },
  WorkerGlobalScope: class {},
  importScripts() {},
  ImageData,
  FileReaderSync: class {
    readAsArrayBuffer = (blob) => blob.readNow();
  },
  OffscreenCanvas: function (width, height) {
    const canvas = createCanvas(width, height);
    const convertToBlob = async ({ type, quality = 1 }) =>
      new Blob([await canvas.encode(type.replace("image/", ""), Math.round(quality * 100))], {
        type,
      });
    return Object.defineProperty(canvas, "convertToBlob", { value: convertToBlob });
  },
  createImageBitmap: async (blob) =>
    Object.assign(await loadImage(Buffer.from(await blob.arrayBuffer())), { close() {} }),
  addEventListener: (_, listener) => (deliver = (data) => listener({ data })),
  postMessage(data) {
    if (typeof data === "string") process.send(data);
    else deliver({ ticket: data.ticket, blob: openFile(data.path) });
  },
});

// Hiding `process` makes the bundled libraries take their browser paths.
vm.compileFunction(fs.readFileSync("assets/engine/worker.script", "utf8"), ["process"])();
process.on("message", deliver);
process.on("disconnect", () => process.exit());
