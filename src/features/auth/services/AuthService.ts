import type { ApiClient, Credentials } from "../../../core/api/apiClient";
import type { EventSource } from "../../../core/eventEmitter";

export interface AuthEvents {
  /** The listener signed in or out, or the token expired. The atoms are already up to date. */
  sessionChanged: void;
}

export interface SentCode {
  email: string;
  /** When the app may offer to send another code. */
  resendAtMs: number;
}

/** A method that needs the server rejects with ApiError. */
export interface AuthService extends EventSource<AuthEvents>, Credentials {
  apiClient: ApiClient;
  /** Rejects a malformed `email` with `invalid_email` before any request. */
  requestCode(email: string): Promise<SentCode>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Also works offline. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then signs out. */
  deleteAccount(): Promise<void>;
}
