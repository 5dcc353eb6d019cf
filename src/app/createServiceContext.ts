import { createStore } from "jotai";

import { serviceContextAtom } from "../atoms/serviceAtoms";
import { restoreSettings, userSettingsAtom } from "../atoms/settingsAtoms";
import { openDatabase } from "../core/database/openDatabase";
import { createLogger } from "../core/logger";
import type { Platform } from "../core/platform/Platform";
import { createQueryClient } from "../core/queryClient";
import type { ServiceContext } from "../core/ServiceContext";
import { startAppearanceSync } from "./appearanceSync";
import { startDeviceStatePublishing } from "./deviceStatePublishing";

export async function createServiceContext(
  platform: Platform,
): Promise<ServiceContext> {
  const database = await openDatabase(platform.database);
  const store = createStore();
  const logger = createLogger(
    database,
    platform.clock,
    () => store.get(userSettingsAtom).diagnostics,
  );
  const context = {
    platform,
    database,
    store,
    logger,
    queryClient: createQueryClient(),
  };

  store.set(serviceContextAtom, context);
  await restoreSettings(context);
  startAppearanceSync(context);
  startDeviceStatePublishing(context);
  return context;
}
