import { checksum } from "@/core/archive/checksum";
import type { ArchiveCalls } from "@/types/calls/archive";

import type { Handlers } from "./task";

export const archiveHandlers: Handlers<ArchiveCalls> = {
  async checksumFile({ path }, task) {
    const file = await task.openRanges(path);
    return checksum(file.size, (offset, length) => file.read(offset, length));
  },
};
