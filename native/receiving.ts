// Files that other apps send, by the share sheet or "Open with". They wait in the system until they
// are collected, so the address that wakes the app is only a signal and is never read.
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener } from "expo-linking";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { Platform } from "react-native";

import { MAX_PDF_BYTES } from "@/constants/limits";
import { createTurns } from "@/core/jobs";
import type { Sharing } from "@/types/device";
import type { OutsideFile } from "@/types/files";

import { made, receivedFolder } from "./places";
import { system } from "./system";

const takeTurn = createTurns();

function isFile({ shareType, value }: SharePayload): boolean {
  return shareType !== "text" && shareType !== "url" && /^(content|file):/.test(value);
}

/** Takes a copy that the system made for us, so that it is collected only once. */
async function claim(file: File, mimeType?: string | null): Promise<OutsideFile> {
  const { name } = file;
  await file.move(new File(made(receivedFolder), randomUUID()));
  return { uri: file.uri, name, size: file.size, mimeType: mimeType ?? null };
}

const isProvided = (address: string) => address.startsWith("content:");
const toldSize = ({ value }: SharePayload) => (isProvided(value) ? new File(value).size : null);

/** Only resolving gives a file's name on Android. It would fetch a link, but a link comes alone. */
async function copiesOf(sent: SharePayload[]): Promise<(string | null)[]> {
  if (Platform.OS === "ios") return sent.map(({ value }) => value);
  // Resolving also copies every file, and a refusal should not wait for that.
  if (sent.every((payload) => (toldSize(payload) ?? 0) > MAX_PDF_BYTES)) return [];
  const resolved = await getResolvedSharedPayloadsAsync().catch(() => []);
  return resolved.filter(isFile).map(({ contentUri }) => contentUri);
}

/** One with no copy is still passed on, so that its import tells the user what is wrong. */
function unclaimed(payload: SharePayload): OutsideFile {
  const { value, mimeType = null } = payload;
  const uri = isProvided(value) ? value : new File(receivedFolder, randomUUID()).uri;
  return { uri, name: Paths.basename(value), size: toldSize(payload), mimeType };
}

async function collectShared(): Promise<OutsideFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const sent = payloads.filter(isFile);
  const copies = await copiesOf(sent);
  const files = await Promise.all(
    sent.map((payload, index) => {
      const copy = copies[index];
      if (!copy) return unclaimed(payload);
      return claim(new File(copy), payload.mimeType).catch(() => unclaimed(payload));
    }),
  );
  // A share that arrived meanwhile has taken this one's place, and has its own turn.
  if (getSharedPayloads()[0]?.value === payloads[0].value) clearSharedPayloads();
  return files;
}

/** iOS leaves "Open with" files in the inbox. On Android, plugins/withReceiving makes shares of them. */
function collectOpened(): Promise<OutsideFile[]> {
  const inbox = new Directory(Paths.document, "Inbox");
  const waiting = inbox.exists ? inbox.list().filter((entry) => entry instanceof File) : [];
  return Promise.all(waiting.map((file) => claim(file, file.type)));
}

export const onReceive: Sharing["onReceive"] = (listener) => {
  let listening = true;
  const collect = () =>
    void takeTurn(async () => {
      const files = listening ? [...(await collectOpened()), ...(await collectShared())] : [];
      if (files.length > 0) listener(files);
    });
  const opening = addEventListener("url", collect);
  const stopWatching = system.onForegroundChange((inForeground) => inForeground && collect());
  collect();
  return () => {
    listening = false;
    opening.remove();
    stopWatching();
  };
};
