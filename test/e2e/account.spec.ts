import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import {
  createUniqueEmail,
  readEmailedCode,
  signInDirectly,
  signInWithEmailedCode,
  submitEmail,
} from "./support/signInActions";

test.beforeEach(({ app }) => app.openTab("Settings"));

test("a subscription survives a relaunch and ends when the server revokes it", async ({
  app,
}) => {
  await app.pressControl(/^Dozemark Premium/);
  await app.pressControl("See plans");
  await app.pressControl("Start free trial");
  await signInWithEmailedCode(app);
  await app.pressControl("Start free trial");
  await app.pressControl("Done");

  await app.launchApp();
  await app.openTab("Settings");
  await expect(app.getText("Annual · until")).toBeVisible();

  await app.pressPanelButton("Expire Premium");
  await expect(app.getText("Annual · until")).toBeHidden();
});

test("an expired token opens sign-in", async ({ app }) => {
  await signInDirectly(app);
  await app.pressControl(/^Dozemark Premium/);
  await app.pressPanelButton("Expire the token");
  await expect(app.getControl("Email", "textbox")).toBeVisible();
});

test("deleting the account signs out", async ({ app }) => {
  await signInDirectly(app);
  await app.pressControl(/^Account/);
  await app.pressControl("Delete account");
  await app.getText("Delete your account?").waitFor();
  await app.pressControl("Delete account");
  await expect(app.getText("You’re not signed in")).toBeVisible();
});

test("the panel shows the emailed code", async ({ app }) => {
  const email = createUniqueEmail();
  await app.pressControl(/^Account/);
  await app.pressControl("Sign in");
  await submitEmail(app, email);
  await app.getText("Check your email").waitFor();
  const code = await readEmailedCode(app, email);
  await app.operatePanel((panel) => expect(panel).toContainText(code));
});

test("the panel signs in the test account", async ({ app }) => {
  await app.pressPanelButton("Sign in as listener@example.com");
  await expect(app.getText("listener@example.com")).toBeVisible();
});

test("the panel's Premium checkbox survives a relaunch", async ({ app }) => {
  await app.operatePanel((panel) =>
    panel.getByRole("checkbox", { name: "Premium" }).click(),
  );
  await app.getText("Annual · until").waitFor();
  await app.launchApp();
  await app.openTab("Settings");
  await expect(app.getText("Annual · until")).toBeVisible();
});

test("the sign-in form stays visible above a small phone's keyboard", async ({
  app,
}) => {
  await app.pressControl(/^Account/);
  await app.pressControl("Sign in");
  await app.page.setViewportSize({ width: 320, height: 568 - 253 });
  await expect(app.getControl("Email", "textbox")).toBeInViewport({ ratio: 1 });
  await expect(app.getControl("Send code")).toBeInViewport({ ratio: 1 });
});
