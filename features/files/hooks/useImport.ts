// What an Import button does. The PDFs go into the folder that is in view.
import { useOneAtATime } from "@/hooks/useOneAtATime";

import { useReach } from "./useReach";
import { useShelves } from "./useShelves";
import { pickAndImport } from "../actions/importing";

export function useImport(): () => void {
  const reach = useReach();
  const { folder } = useShelves();
  const alone = useOneAtATime();
  return () => alone(() => pickAndImport(reach, folder?.id ?? null));
}
