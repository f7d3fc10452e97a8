import type { Unsubscribe } from "@/types/device";

export function listen<Name extends keyof DocumentEventMap>(
  name: Name,
  listener: (event: DocumentEventMap[Name]) => void,
): Unsubscribe {
  document.addEventListener(name, listener, true);
  return () => document.removeEventListener(name, listener, true);
}
