import {
  launchAutoPausedApp,
  listStoredNights,
} from "../../../support/nightScenarios";
import { openSettings } from "../../../support/settingsNavigation";

test.each([
  ["Delete all nights", 0],
  ["Cancel", 1],
])(
  "answering the deletion question with %s leaves %i nights",
  async (answer, expectedCount) => {
    const app = await launchAutoPausedApp();
    await openSettings(app, "All sleep settings", "Delete all nights", answer);
    expect(await listStoredNights(app)).toHaveLength(expectedCount);
  },
);
