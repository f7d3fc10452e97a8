// What every screen of the running app can reach: the services, stored data and the chosen look.
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { AppContext } from "@/hooks/useApp";
import { createStoredCache } from "@/hooks/useStored";
import type { Context } from "@/services/context";

import { Appearance } from "./Appearance";

export function Providers({ ctx, children }: { ctx: Context; children: ReactNode }) {
  const [cache] = useState(() => createStoredCache(ctx.db));
  return (
    <AppContext value={ctx}>
      <QueryClientProvider client={cache}>
        <Appearance>{children}</Appearance>
      </QueryClientProvider>
    </AppContext>
  );
}
