import { askToDiscardScan } from "@/components/dialogs";
import { attempt } from "@/components/overlay";
import { useApp } from "@/hooks/useApp";

/** Gives the way out of the new scan. It asks first if that would throw pages away. */
export function useDiscardScan(leave: () => void): () => void {
  const ctx = useApp();
  return () => attempt(async () => (await askToDiscardScan(ctx)) && leave());
}
