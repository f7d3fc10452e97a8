// Reads from the library, and reads again whenever a commit touches one of the given tables.
import { keepPreviousData, QueryClient, useQuery } from "@tanstack/react-query";

import type { Context } from "@/services/context";
import type { Database } from "@/services/database";

import { useApp } from "./useApp";

interface Reading<Data> {
  /** Names what is read, with all that it depends on. */
  key: unknown[];
  tables: string[];
  read(ctx: Context, signal: AbortSignal): Promise<Data>;
  enabled?: boolean;
  /** Keeps showing the last key's data while the next loads, as a search does. */
  keepPrevious?: boolean;
}

export function createStoredCache(db: Database): QueryClient {
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
  db.onChange((changed) => {
    for (const query of cache.getQueryCache().getAll()) {
      const tables = query.meta?.tables as string[];
      if (!tables.some((table) => changed.has(table))) continue;
      // A first read that is still under way would otherwise keep what it saw before the commit.
      const filter = { queryKey: query.queryKey, exact: true };
      void cache.cancelQueries(filter).then(() => cache.invalidateQueries(filter));
    }
  });
  return cache;
}

export function useStored<Data>({ key, tables, read, enabled, keepPrevious }: Reading<Data>) {
  const ctx = useApp();
  return useQuery({
    queryKey: key,
    queryFn: ({ signal }) => read(ctx, signal),
    meta: { tables },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
