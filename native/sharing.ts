// Files to and from other apps.
import { shareAsync } from "expo-sharing";

import type { Sharing } from "@/types/device";

import { downloads } from "./downloads";
import { uriOf } from "./places";
import { onReceive } from "./receiving";

export const sharing: Sharing = {
  send: (path, mimeType) => shareAsync(uriOf(path), { mimeType }),
  downloads,
  onReceive,
};
