import type { Runtime } from "../../src/app/runtimeLoader";
import { fetchEmailedCode } from "../developmentApi";

export const TEST_EMAIL = "listener@example.com";

/** Signs in with the code that the development server or the fake server has emailed. */
export async function signInTestAccount(
  { auth }: Runtime,
  email = TEST_EMAIL,
): Promise<void> {
  await auth.requestCode(email);
  const { code } = await fetchEmailedCode(auth.apiClient, email);
  await auth.verifyCode(email, code);
}
