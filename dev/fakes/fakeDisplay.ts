import type { Display } from "../../src/core/platform/Display";
import type { Appearance } from "../../src/models/Settings";

export interface FakeDisplay extends Display {
  isDimmed(): boolean;
  getColorScheme(): Appearance;
}

export function createFakeDisplay(): FakeDisplay {
  let isDimmed = false;
  let colorScheme: Appearance = "system";

  return {
    isDimmed: () => isDimmed,
    getColorScheme: () => colorScheme,
    setColorScheme(appearance) {
      colorScheme = appearance;
    },
    async dimScreen() {
      isDimmed = true;
    },
    async restoreScreen() {
      isDimmed = false;
    },
  };
}
