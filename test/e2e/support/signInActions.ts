import { randomUUID } from "node:crypto";

import type { EmailedCode } from "../../../dev/developmentApi";
import type { PreviewPage } from "./PreviewPage";

/** Tests share the development server's database, so each uses an account of its own. */
export function createUniqueEmail() {
  return `listener.${randomUUID().slice(0, 6)}@example.com`;
}

/** Reads the code from the development server's mailbox. */
export async function readEmailedCode(app: PreviewPage, email: string) {
  const { code } = await app.page.evaluate(
    (params) =>
      window.preview.auth.apiClient.sendRequest<EmailedCode>({
        url: "/dev/code",
        params,
      }),
    { email },
  );
  return code;
}

export async function submitEmail(app: PreviewPage, email: string) {
  await app.getControl("Email", "textbox").fill(email);
  await app.pressControl("Send code");
}

export function enterCode(app: PreviewPage, code: string) {
  return app.getControl("Sign-in code", "textbox").fill(code);
}

/** Completes the open sign-in screen, and waits until it has closed. */
export async function signInWithEmailedCode(
  app: PreviewPage,
  email = createUniqueEmail(),
) {
  await submitEmail(app, email);
  await app.getText("Check your email").waitFor();
  await enterCode(app, await readEmailedCode(app, email));
  await app.getText("Check your email").waitFor({ state: "hidden" });
}

/** Signs in without opening the sign-in screen. */
export async function signInDirectly(
  app: PreviewPage,
  email = createUniqueEmail(),
) {
  await app.page.evaluate(
    (address) => window.preview.auth.requestCode(address),
    email,
  );
  await app.page.evaluate(
    (request) => window.preview.auth.verifyCode(request.email, request.code),
    { email, code: await readEmailedCode(app, email) },
  );
}
