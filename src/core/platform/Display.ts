export interface Display {
  /** Lowers the brightness and hides the system bars. */
  dimScreen(): Promise<void>;
  /** Restores what `dimScreen` changed. Safe to repeat. */
  restoreScreen(): Promise<void>;
}
