// The browser as a device. It has no PDF view of its own, so the Viewer's page list shows all.
import type { Device } from "@/types/device";

import { camera } from "./camera";
import { connect } from "./connect";
import { engine } from "./engine";
import { lock } from "./lock";
import { notifications } from "./notifications";
import { pickers } from "./pickers";
import { sharing } from "./sharing";
import { createStorage } from "./storage";
import { system } from "./system";

export async function createBrowserDevice(): Promise<Device> {
  const storage = await createStorage();
  return {
    ...storage,
    recogniser: connect<Device["recogniser"]>("recogniser", ["read"]),
    engine,
    camera,
    Reader: null,
    pickers,
    sharing,
    notifications,
    lock,
    system,
  };
}
