// The phone as a device: one thin adapter for each of its libraries.
import type { Device } from "@/types/device";

import { camera } from "./camera";
import { openDatabase } from "./database";
import { engine } from "./engine";
import { files } from "./files";
import { images } from "./images";
import { lock } from "./lock";
import { notifications } from "./notifications";
import { pickers } from "./pickers";
import { Reader } from "./Reader";
import { recogniser } from "./recogniser";
import { sharing } from "./sharing";
import { system } from "./system";

export const phone: Device = {
  openDatabase,
  files,
  images,
  recogniser,
  engine,
  camera,
  Reader,
  pickers,
  sharing,
  notifications,
  lock,
  system,
};
