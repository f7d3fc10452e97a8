// Takes shots into the draft. It waits for the camera and the disk, never for a page's processing.
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { type RefObject, useState } from "react";

import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { addShot } from "@/services/draft";
import type { Shutter } from "@/types/device";
import type { Placement } from "@/types/draft";

export function useShutter(
  camera: RefObject<Shutter | null>,
  placement: Placement,
  onShot?: () => void,
) {
  const ctx = useApp();
  const [presses, setPresses] = useState(0);
  const [shooting, setShooting] = useState(false);
  // iOS refuses a shot during another.
  const alone = useOneAtATime();

  async function shoot() {
    const shutter = camera.current;
    if (!shutter) return;
    setShooting(true);
    setPresses((count) => count + 1);
    void impactAsync(ImpactFeedbackStyle.Light);
    await attempt(async () => {
      await addShot(ctx, await shutter.shoot(), placement);
      onShot?.();
    });
    setShooting(false);
  }

  return { shoot: () => alone(shoot), shooting, presses };
}
