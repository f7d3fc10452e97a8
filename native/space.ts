// Tells a full disk from other failures. iOS words its errors in the user's language, several
// libraries drop the cause, and Android counts the system's reserve as free. So the disk is tried.
import { File, FileMode, Paths } from "expo-file-system";

import { MB } from "@/constants/limits";
import { explain, Refusal } from "@/core/jobs";

import { writeBytes } from "./handles";
import { discard } from "./places";

/** As much as a photo, since iOS gives a failed photo's space back. */
const TRIAL_BYTES = 8 * MB;

function takesTrial(): boolean {
  const trial = new File(Paths.cache, "trial");
  try {
    writeBytes(trial, new Uint8Array(TRIAL_BYTES), FileMode.Truncate);
    return true;
  } catch {
    return false;
  } finally {
    discard(trial);
  }
}

/** `bytes` is the size of a copy, which gives its space back when it fails. */
export async function writing<Result>(work: () => Result | Promise<Result>, bytes = 0) {
  try {
    return await work();
  } catch (error) {
    if (explain(error).key !== "errors.unexpected") throw error;
    throw Paths.availableDiskSpace >= bytes && takesTrial() ? error : new Refusal("errors.noSpace");
  }
}
