import type { Appearance } from "../../models/Settings";

export interface Display {
  /** Lowers the brightness and hides the system bars. */
  dimScreen(): Promise<void>;
  /** Restores what `dimScreen` changed. Safe to repeat. */
  restoreScreen(): Promise<void>;
  /** Themes what the system draws inside the app, such as pickers and the share sheet. */
  setColorScheme(appearance: Appearance): void;
}
