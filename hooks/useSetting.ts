import { useStore } from "zustand";

import { settingsStore } from "@/services/settings";
import type { Settings } from "@/types/settings";

import { useApp } from "./useApp";

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(settingsStore(useApp()), (settings) => settings[key]);
}
