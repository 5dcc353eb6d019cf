import { updateSettings } from "../../src/atoms/settingsAtoms";
import { launchApp, relaunchApp } from "../support/testApp";

test("applies a changed appearance to the system's dialogs", async () => {
  const { context, platform } = await launchApp();

  await updateSettings(context, { appearance: "light" });

  expect(platform.display.getColorScheme()).toBe("light");
});

test("applies the stored appearance at launch", async () => {
  const app = await launchApp();
  await updateSettings(app.context, { appearance: "light" });

  const { platform } = await relaunchApp(app);

  expect(platform.display.getColorScheme()).toBe("light");
});
