import { useRef } from "react";

/** Gives a runner that ignores work while earlier work is under way, as after a double tap. */
export function useOneAtATime(): (work: () => Promise<unknown>) => void {
  const busy = useRef(false);
  return (work) => {
    if (busy.current) return;
    busy.current = true;
    void work().finally(() => (busy.current = false));
  };
}
