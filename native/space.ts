// Tells a full disk from other failures. iOS words its errors in the user's language, and several
// libraries drop the cause, so the disk itself is asked.
import { Paths } from "expo-file-system";

import { MB } from "@/constants/limits";
import { Refusal } from "@/core/jobs";

/** Phones keep about this much for the system, and count it as free although no app may fill it. */
const RESERVED = 150 * MB;

/** `bytes` is the size of a copy, which gives its space back when it fails. */
export async function writing<Result>(work: () => Result | Promise<Result>, bytes = 0) {
  try {
    return await work();
  } catch (error) {
    throw Paths.availableDiskSpace < bytes + RESERVED ? new Refusal("errors.noSpace") : error;
  }
}
