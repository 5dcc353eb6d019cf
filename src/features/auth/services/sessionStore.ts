import type { Credentials } from "../../../core/api/apiClient";
import type { SecureStorage } from "../../../core/platform/SecureStorage";
import type { ServiceContext } from "../../../core/ServiceContext";
import { createTaskQueue } from "../../../core/taskQueue";
import {
  accountEmailAtom,
  isSignedInAtom,
  isSignInRedirectPendingAtom,
} from "../atoms/authAtoms";

const SESSION_KEY = "session";

interface Session {
  email: string;
  /** Null once the server has refused it. */
  token: string | null;
}

interface SessionStore extends Credentials {
  /** Rejects, and keeps the current session, when the keychain cannot be written. */
  replaceSession(session: Session | null): Promise<void>;
}

async function readSession(storage: SecureStorage): Promise<Session | null> {
  const json = await storage.getSecret(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

function writeSession(
  storage: SecureStorage,
  session: Session | null,
): Promise<void> {
  return session === null
    ? storage.deleteSecret(SESSION_KEY)
    : storage.setSecret(SESSION_KEY, JSON.stringify(session));
}

/** Keeps the session in the keychain and in the atoms, and calls `onChange` after each change. */
export async function startSessionStore(
  { logger, platform: { appLifecycle, secureStorage }, store }: ServiceContext,
  onChange: () => void,
): Promise<SessionStore> {
  const keychainQueue = createTaskQueue();
  let session: Session | null = null;
  let isSessionKnown = false;
  const getToken = (): string | null => session?.token ?? null;

  function publishSession(newSession: Session | null): void {
    session = newSession;
    isSessionKnown = true;
    store.set(accountEmailAtom, session?.email ?? null);
    store.set(isSignedInAtom, getToken() !== null);
    store.set(isSignInRedirectPendingAtom, session?.token === null);
    onChange();
  }

  /** The Library needs no account, so an unreadable keychain must not stop the launch. */
  function restoreSession(): Promise<void> {
    return keychainQueue
      .enqueueTask(async () => {
        if (!isSessionKnown) {
          publishSession(await readSession(secureStorage));
        }
      })
      .catch((error: unknown) => logger.logError("auth.restoreFailed", error));
  }

  await restoreSession();
  // The keychain may be locked during a launch in the background.
  appLifecycle.addListener("enteredForeground", restoreSession);

  return {
    getToken,
    invalidateToken(token) {
      if (session?.token !== token) {
        return;
      }
      logger.logEvent("auth.tokenExpired");
      publishSession({ email: session.email, token: null });
      // `session` is read when the task runs, because a sign-in or sign-out may precede it.
      logger.logRejection(
        "auth.saveFailed",
        keychainQueue.enqueueTask(() => writeSession(secureStorage, session)),
      );
    },
    replaceSession: (newSession) =>
      keychainQueue.enqueueTask(async () => {
        await writeSession(secureStorage, newSession);
        publishSession(newSession);
      }),
  };
}
