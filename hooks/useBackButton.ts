import { useEffect, useEffectEvent } from "react";

import { useApp } from "./useApp";

/** Takes over Android's back button while `active`. */
export function useBackButton(active: boolean, onBack: () => void): void {
  const { system } = useApp().device;
  const back = useEffectEvent(onBack);
  useEffect(() => (active ? system.onBack(() => back()) : undefined), [active, system]);
}
