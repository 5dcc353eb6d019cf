import type { Platform } from "../core/platform/Platform";
import type { ServiceContext } from "../core/ServiceContext";
import { createServiceContext } from "./createServiceContext";
import { type Services, startServices } from "./startServices";

/** The part of the app that runs without React. */
export interface Runtime extends Services {
  context: ServiceContext;
}

/** Returns the process's one runtime. After the database failed to open, the next call tries again. */
export type RuntimeLoader = () => Promise<Runtime>;

/** Starts the runtime at once, because the system may launch the process without a screen. */
export function createRuntimeLoader(platform: Platform): RuntimeLoader {
  let runtime: Promise<Runtime> | null = null;

  async function startRuntime(): Promise<Runtime> {
    const context = await createServiceContext(platform).catch(
      (error: unknown) => {
        // No service listens to the platform yet, so a second attempt is safe.
        runtime = null;
        throw error;
      },
    );
    return { context, ...(await startServices(context)) };
  }

  function loadRuntime(): Promise<Runtime> {
    runtime ??= startRuntime();
    return runtime;
  }

  // App repeats the call and shows a failure.
  loadRuntime().catch(() => undefined);
  return loadRuntime;
}
