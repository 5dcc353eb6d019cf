import { QueryClient } from "@tanstack/react-query";

/** The first element of a query key: the group of tables that the query reads. */
export type QueryScope = "books" | "bookmarks" | "positionHistory" | "nights";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Most queries read SQLite, which needs neither a connection nor retries.
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Reloads the mounted queries of `scope`. Each query reports its own failure. */
export function invalidateScope(
  queryClient: QueryClient,
  scope: QueryScope,
): void {
  void queryClient.invalidateQueries({ queryKey: [scope] });
}
