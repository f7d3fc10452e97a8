// The native halves of the pickers and of expo-sharing: how files come from other apps and go to them.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { android, cached, folders, foreignUriOf, pathOf, storeIn, uriOf } from "./handset";
import { systemEvents } from "./system";

const backedOut = async () => ({ canceled: true, assets: null });
const copyTo = (folder, file) => uriOf(storeIn(folder, path.basename(file), fs.readFileSync(file)));

export const documentPicker = { getDocumentAsync: jest.fn(backedOut) };
export const imagePicker = { launchImageLibraryAsync: jest.fn(backedOut) };

/** iOS empties it about a minute after a pick. */
export const PICKER_INBOX = path.join(folders.temporary, "app.tipan-Inbox");

export function willPickDocument(file) {
  documentPicker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const picked = android ? foreignUriOf(file) : copyTo(PICKER_INBOX, file);
    const uri = copyToCacheDirectory ? cached("DocumentPicker", fs.readFileSync(file)) : picked;
    return {
      assets: [
        {
          uri,
          name: path.basename(file),
          size: fs.statSync(file).size,
          mimeType: "application/pdf",
        },
      ],
    };
  });
}

export function willPickPhotos(...files) {
  imagePicker.launchImageLibraryAsync.mockImplementationOnce(async () => ({
    assets: files.map((file) => ({
      uri: cached("ImagePicker", fs.readFileSync(file)),
      fileName: path.basename(file),
    })),
  }));
}

const SHARE_STORE = path.join(folders.cache, "expo-sharing");
const keep = (file) => copyTo(path.join(SHARE_STORE, randomUUID()), file);

let payloads = [];

export const shareSheet = {
  shareAsync: jest.fn(async (uri) => fs.accessSync(pathOf(uri))),
  getSharedPayloads: () => payloads,
  /** Java's File.toURI gives one slash. */
  getResolvedSharedPayloadsAsync: jest.fn(async () =>
    payloads.map((payload) => ({
      ...payload,
      contentUri: keep(pathOf(payload.value)).replace("///", "/"),
    })),
  ),
  clearSharedPayloads() {
    payloads = [];
    fs.rmSync(SHARE_STORE, { recursive: true, force: true });
  },
};

export function sendPayloads(...sent) {
  payloads = sent;
  systemEvents.emit("url", { url: "tipan://expo-sharing" });
}

export function sendFiles(...files) {
  const valueOf = android ? foreignUriOf : keep;
  sendPayloads(
    ...files.map((file) => ({
      value: valueOf(file),
      shareType: "file",
      mimeType: "application/pdf",
    })),
  );
}

export function openWith(file) {
  if (android) return sendFiles(file);
  systemEvents.emit("url", { url: copyTo(path.join(folders.documents, "Inbox"), file) });
}
