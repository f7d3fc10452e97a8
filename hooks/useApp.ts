// Gives screens the context that services are called with.
import { createContext, useContext } from "react";

import type { Context } from "@/services/context";

export const AppContext = createContext<Context | null>(null);

export function useApp(): Context {
  const ctx = useContext(AppContext);
  if (!ctx) throw new Error("The app has not started");
  return ctx;
}
