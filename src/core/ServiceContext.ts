import type { QueryClient } from "@tanstack/react-query";
import type { createStore } from "jotai";

import type { DatabaseClient } from "./database/databaseClient";
import type { Logger } from "./logger";
import type { Platform } from "./platform/Platform";

export type Store = ReturnType<typeof createStore>;

/** What every service receives. */
export interface ServiceContext {
  platform: Platform;
  database: DatabaseClient;
  /** Live state. Services write it and components read it. */
  store: Store;
  /** Cached database and server reads. A service invalidates the keys that it changes. */
  queryClient: QueryClient;
  logger: Logger;
}
