import { createErrorResponse } from "../../dev/fakes/server/routing";
import type { ApiSchemas } from "../../src/core/api/ApiSchemas";
import type { PreviewPage } from "../e2e/support/PreviewPage";
import { enterCode, submitEmail } from "../e2e/support/signInActions";
import { test } from "./support/fixtures";

const EMAIL = "listener@example.com";

/** The development server has no rate limits, and its codes last 10 minutes. */
function failNextRequest(app: PreviewPage, code: ApiSchemas["ErrorCode"]) {
  const { status, data: json } = createErrorResponse(code);
  return app.page.route(
    "**/auth/*",
    (route) => route.fulfill({ status, json }),
    { times: 1 },
  );
}

test("sign-in", async ({ app, captureScreen }) => {
  await app.openTab("Settings");
  await app.pressControl(/^Account/);
  await app.pressControl("Sign in");
  await captureScreen("sign-in-email");

  await submitEmail(app, "listener@example");
  await app.getText("Enter an email address").waitFor();
  await captureScreen("sign-in-invalid-email");

  await failNextRequest(app, "rate_limited");
  await submitEmail(app, EMAIL);
  await app.getText("Too many requests").waitFor();
  await captureScreen("sign-in-rate-limited");

  await app.page.route("**/auth/*", (route) => route.abort(), { times: 1 });
  await submitEmail(app, EMAIL);
  await app.getText("Couldn’t reach Dozemark").waitFor();
  await captureScreen("sign-in-server-unreachable");

  await submitEmail(app, EMAIL);
  await enterCode(app, "482");
  await captureScreen("sign-in-code");

  await failNextRequest(app, "wrong_code");
  await enterCode(app, "482917");
  await app.getText("That code isn’t right").waitFor();
  await captureScreen("sign-in-wrong-code");

  await app.advanceSeconds(30);
  await failNextRequest(app, "expired_code");
  await enterCode(app, "482971");
  await app.getText("That code has expired").waitFor();
  await captureScreen("sign-in-expired-code");
});
