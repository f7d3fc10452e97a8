// Takes the files that other apps send. Mounted once, inside the lock and the navigation container.
import { useEffect, useEffectEvent } from "react";

import { attempt } from "@/components/overlay";
import { createTurns } from "@/core/jobs";
import type { OutsideFile } from "@/types/files";

import { receive } from "../actions/importing";
import { useReach } from "../hooks/useReach";

export function IncomingFiles() {
  const reach = useReach();
  const { sharing } = reach.ctx.device;
  const take = useEffectEvent((files: OutsideFile[]) => attempt(() => receive(reach, files)));
  useEffect(() => {
    const takeTurn = createTurns();
    return sharing.onReceive((files) => void takeTurn(() => take(files)));
  }, [sharing]);
  return null;
}
