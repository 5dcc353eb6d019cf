import { appearanceAtom } from "../atoms/settingsAtoms";
import type { ServiceContext } from "../core/ServiceContext";

/** Applies the appearance setting to the system's dialogs. */
export function startAppearanceSync({ platform, store }: ServiceContext): void {
  const applyAppearance = (): void =>
    platform.display.setColorScheme(store.get(appearanceAtom));

  applyAppearance();
  store.sub(appearanceAtom, applyAppearance);
  // iOS applies it to existing windows only, and a background launch may have none.
  platform.appLifecycle.addListener("enteredForeground", applyAppearance);
}
