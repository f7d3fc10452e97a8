// Asks for the camera when it is first wanted, and looks again on each return from the settings.
import { useEffect, useState } from "react";

import { useApp } from "@/hooks/useApp";
import type { PermissionState } from "@/types/device";

/** Null until the answer is known. */
export function useCameraPermission(wanted: boolean): PermissionState | null {
  const { camera, system } = useApp().device;
  const [state, setState] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (!wanted) return;
    const { permission } = camera;
    const show = (answer: Promise<PermissionState>) =>
      void answer.then(setState, () => setState("denied"));
    show(permission.state().then((now) => (now === "undecided" ? permission.request() : now)));
    return system.onForegroundChange((inForeground) => inForeground && show(permission.state()));
  }, [wanted, camera, system]);

  return state;
}
