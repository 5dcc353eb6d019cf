import { signInDirectly } from "../e2e/support/signInActions";
import { test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await signInDirectly(app);
  await app.openTab("Settings");
  await app.pressControl(/^Dozemark Premium/);
});

test("paywall before a purchase", async ({ app, captureScreen }) => {
  const releasePlans = await app.blockRequests(/\/plans$/);
  await app.page.route("**/plans", (route) => route.abort(), { times: 1 });
  await app.pressControl("See plans");
  await app.getControl("Retry").waitFor();
  await captureScreen("paywall-error");

  await app.pressControl("Retry");
  await captureScreen("paywall-loading");

  releasePlans();
  await app.getText("7 days free").waitFor();
  await captureScreen("paywall-trial-eligible");

  await app.pressControl("Restore");
  await app.getText("no subscription to restore").waitFor();
  await captureScreen("paywall-nothing-to-restore");

  await app.pressControl("Close");
  await app.pressControl("See plans");
  await app.operatePanel((panel) => panel.getByLabel("Store refuses").check());
  await app.pressControl("Start free trial");
  await app.getText("The store declined").waitFor();
  await captureScreen("paywall-refused");
});

test("paywall during and after a purchase", async ({ app, captureScreen }) => {
  const releasePurchase = await app.blockRequests(/dev\/purchase$/);
  await app.pressControl("See plans");
  await app.pressControl("Start free trial");
  await captureScreen("paywall-purchasing");

  releasePurchase();
  await app.getText("You have Premium").waitFor();
  await captureScreen("paywall-subscribed");

  await app.pressPanelButton("Expire Premium");
  await app.getControl("Subscribe").waitFor();
  await captureScreen("paywall-not-eligible");
});
