import { PreviewPage } from "../e2e/support/PreviewPage";
import { COLOR_SCHEMES, saveCapture, test } from "./support/fixtures";

// Without the `app` fixture, because the preview logs the failure and has no runtime to control.
test("a database from a newer version", async ({ page }) => {
  const app = new PreviewPage(page);
  await app.launchApp();
  await page.evaluate(() =>
    window.preview.context.database.runTransaction((transaction) =>
      transaction.executeSql("PRAGMA user_version = 999"),
    ),
  );
  await app.getText("No books yet").waitFor();

  await app.launchApp();
  await app.getControl("Retry").waitFor();
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveCapture(page, `startup-failure-${colorScheme}`);
  }
});
