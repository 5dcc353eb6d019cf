import type { Runtime } from "../../src/app/runtimeLoader";
import type { Settings } from "../../src/models/Settings";
import type { PreviewPlatform } from "./createPreviewPlatform";

/** The running app with its stand-ins. */
export interface Preview extends Runtime {
  platform: PreviewPlatform;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

declare global {
  interface Window {
    /** For browser tests and the console. */
    preview: Preview;
  }
}
