import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";
import { MS_PER_DAY, MS_PER_SECOND } from "../../../src/core/time/constants";
import { formatTimestamp } from "../../../src/core/time/timestamps";
import type { EmailedCode } from "../../developmentApi";
import { type FakeRequest, type FakeRoute, RouteError } from "./routing";
import { authenticateRequest, type RouteContext } from "./serverState";

const FIRST_CODE = 482_916;
const CODE_LIFETIME_SEC = 600;
const RESEND_DELAY_SEC = 30;
const MAX_ATTEMPT_COUNT = 5;
const SESSION_LIFETIME_MS = 365 * MS_PER_DAY;

function readEmail(parameters: unknown): string {
  return (parameters as ApiSchemas["CodeRequest"]).email.trim().toLowerCase();
}

export function createAuthRoutes(context: RouteContext): FakeRoute[] {
  const { state, clock, notifySockets } = context;

  function sendCode({ body }: FakeRequest): ApiSchemas["CodeResponse"] {
    state.sequenceNumber += 1;
    state.codesByEmail.set(readEmail(body), {
      code: String(FIRST_CODE + state.sequenceNumber),
      expiresAtMs: clock.getTimeMs() + CODE_LIFETIME_SEC * MS_PER_SECOND,
      failedAttemptCount: 0,
    });
    return { expiresInSec: CODE_LIFETIME_SEC, resendAfterSec: RESEND_DELAY_SEC };
  }

  function getLatestCode({ query }: FakeRequest): EmailedCode {
    const email = readEmail(query);
    const storedCode = state.codesByEmail.get(email);
    if (!storedCode) {
      throw new RouteError("not_found");
    }
    return { email, code: storedCode.code };
  }

  function consumeCode(email: string, code: string): void {
    const storedCode = state.codesByEmail.get(email);
    if (!storedCode || storedCode.expiresAtMs <= clock.getTimeMs()) {
      throw new RouteError("expired_code");
    }
    const isWrongCode = code !== storedCode.code;
if (isWrongCode) { storedCode.failedAttemptCount += 1; }
if (storedCode.failedAttemptCount >= MAX_ATTEMPT_COUNT) { throw new RouteError("too_many_attempts"); }
if (isWrongCode) {
      throw new RouteError("wrong_code");
    }
    state.codesByEmail.delete(email);
  }

  function createSession({ body }: FakeRequest): ApiSchemas["Session"] {
    const email = readEmail(body);
    consumeCode(email, (body as ApiSchemas["VerifyRequest"]).code);
    state.sequenceNumber += 1;
    const token = `token-${state.sequenceNumber}`;
    state.emailsByToken.set(token, email);
    const expiresAt = formatTimestamp(clock.getTimeMs() + SESSION_LIFETIME_MS);
    return { token, email, expiresAt };
  }

  function revokeToken(request: FakeRequest): void {
    authenticateRequest(context, request);
    state.emailsByToken.delete(request.token ?? "");
    notifySockets();
  }

  function revokeAllTokens(request: FakeRequest): void {
    const callerEmail = authenticateRequest(context, request);
    state.emailsByToken = new Map(
      [...state.emailsByToken].filter(([, email]) => email !== callerEmail),
    );
    notifySockets();
  }

  function deleteAccount(request: FakeRequest): void {
    state.subscriptionsByEmail.delete(authenticateRequest(context, request));
    revokeAllTokens(request);
  }

  return [
    { endpoint: "POST /auth/code", handleRequest: sendCode },
    { endpoint: "POST /auth/verify", handleRequest: createSession },
    { endpoint: "POST /auth/sign-out", handleRequest: revokeToken },
    { endpoint: "DELETE /account", handleRequest: deleteAccount },
    { endpoint: "GET /dev/code", handleRequest: getLatestCode },
    { endpoint: "POST /dev/expire-tokens", handleRequest: revokeAllTokens },
  ];
}
