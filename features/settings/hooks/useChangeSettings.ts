import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";
import { changeSettings } from "@/services/settings";
import type { Settings } from "@/types/settings";

/** Stores a change, or says why it could not. Tells whether it was stored. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const ctx = useApp();
  return async (changes) =>
    (await attempt(() => changeSettings(ctx, changes).then(() => true))) ?? false;
}
