import type { Display } from "../../src/core/platform/Display";

export interface FakeDisplay extends Display {
  isDimmed(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
  let isDimmed = false;

  return {
    isDimmed: () => isDimmed,
    async dimScreen() {
      isDimmed = true;
    },
    async restoreScreen() {
      isDimmed = false;
    },
  };
}
