// Takes shots into the draft. It waits for the camera and the disk, never for a page's processing.
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { type RefObject, useRef, useState } from "react";

import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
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
  // iOS refuses a shot during another, and two taps can come before the next render.
  const held = useRef(false);

  async function shoot() {
    const shutter = camera.current;
    if (!shutter || held.current) return;
    held.current = true;
    setShooting(true);
    setPresses((count) => count + 1);
    void impactAsync(ImpactFeedbackStyle.Light);
    await attempt(async () => {
      await addShot(ctx, await shutter.shoot(), placement);
      onShot?.();
    });
    held.current = false;
    setShooting(false);
  }

  return { shoot, shooting, presses };
}
