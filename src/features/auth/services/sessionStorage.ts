import type { SecureStorage } from "../../../core/platform/SecureStorage";

const SESSION_KEY = "session";

export interface Session {
  email: string;
  /** Null once the server has refused it. */
  token: string | null;
}

export async function readSession(
  storage: SecureStorage,
): Promise<Session | null> {
  const json = await storage.getSecret(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

export function writeSession(
  storage: SecureStorage,
  session: Session | null,
): Promise<void> {
  return session === null
    ? storage.deleteSecret(SESSION_KEY)
    : storage.setSecret(SESSION_KEY, JSON.stringify(session));
}
