import { screen } from "@testing-library/react-native";

import { fetchEmailedCode } from "../../../../dev/developmentApi";
import { createErrorResponse } from "../../../../dev/fakes/server/routing";
import { TEST_EMAIL } from "../../../../dev/samples/testLogin";
import { isSignedIn } from "../../../support/accountScenarios";
import { enterText, pressControl } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import {
  advanceMinutes,
  advanceSeconds,
  launchApp,
} from "../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchApp();
  await openSettings(app, /^Account/, "Sign in");
});

async function submitEmail(email = TEST_EMAIL) {
  await enterText("Email", email);
  await pressControl("Send code");
}

async function readEmailedCode() {
  return (await fetchEmailedCode(app.auth.apiClient, TEST_EMAIL)).code;
}

function expectError(message: RegExp) {
  expect(screen.getByRole("alert")).toHaveTextContent(message);
}

test("the sixth digit signs in and returns to the previous screen", async () => {
  await submitEmail(" Listener@Example.com ");
  await enterText("Sign-in code", await readEmailedCode());
  expect(screen.getByText("Signed in as")).toBeOnTheScreen();
  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

test("a malformed address is explained without a request", async () => {
  await submitEmail("listener@example");
  expectError(/Enter an email address/);
  expect(app.platform.server.requests).toEqual([]);
});

test.each([
  ["invalid_email", /Enter an email address/],
  ["rate_limited", /Try again in 20 min/],
  ["email_unavailable", /couldn’t send the email/],
  ["internal_error", /Something went wrong/],
])("the server's %s is explained", async (code, expectedMessage) => {
  app.platform.server.overrideResponse(
    "POST /auth/code",
    createErrorResponse(code),
  );
  await submitEmail();
  expectError(expectedMessage);
});

test("a server that does not answer is explained after 15 s", async () => {
  app.platform.server.setLatency(Infinity);
  await submitEmail();
  await advanceSeconds(app, 15);
  expectError(/Couldn’t reach Dozemark/);
});

test("the code field asks the system for autofill", async () => {
  await submitEmail();
  expect(screen.getByLabelText("Sign-in code")).toHaveProp(
    "autoComplete",
    "one-time-code",
  );
});

test("an incomplete code is explained", async () => {
  await submitEmail();
  await enterText("Sign-in code", "482");
  await pressControl("Sign in");
  expectError(/Enter all 6 digits/);
});

test("a wrong code is explained", async () => {
  await submitEmail();
  await enterText("Sign-in code", "000000");
  expectError(/That code isn’t right/);
});

test("the fifth wrong code asks for a new one", async () => {
  await submitEmail();
  for (const digit of "12345") {
    await enterText("Sign-in code", digit.repeat(6));
  }
  expectError(/Too many tries/);
});

test("an expired code is explained", async () => {
  await submitEmail();
  await advanceMinutes(app, 10);
  await enterText("Sign-in code", await readEmailedCode());
  expectError(/That code has expired/);
});

test("Sign in sends the same code again after a lost connection", async () => {
  await submitEmail();
  const code = await readEmailedCode();
  app.platform.server.setRunning(false);
  await enterText("Sign-in code", code);
  app.platform.server.setRunning(true);
  await pressControl("Sign in");
  expect(isSignedIn(app)).toBe(true);
});

test("a countdown runs until a new code may be sent", async () => {
  await submitEmail();
  await advanceSeconds(app, 12);
  expect(screen.getByText("Send a new code in 0:18")).toBeOnTheScreen();
});

test("sending a new code clears the field and restarts the countdown", async () => {
  await submitEmail();
  await enterText("Sign-in code", "000000");
  await advanceSeconds(app, 30);
  await pressControl("Send a new code");
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
  expect(screen.getByText("Send a new code in 0:30")).toBeOnTheScreen();
});

test("Back leads from the code to the typed address", async () => {
  await submitEmail();
  await pressControl("Back");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
});
