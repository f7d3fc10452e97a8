// What every action of Files works with.
import { useNavigation } from "@react-navigation/native";

import { useApp } from "@/hooks/useApp";

export function useReach() {
  return { ctx: useApp(), navigation: useNavigation() };
}

export type Reach = ReturnType<typeof useReach>;
