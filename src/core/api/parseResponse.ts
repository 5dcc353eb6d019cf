import type { ZodType } from "zod";

import { ApiError } from "./ApiError";

/** Throws ApiError `invalid_response` when `body` does not match `schema`. */
export function parseResponse<Body>(
  schema: ZodType<Body>,
  body: unknown,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError("invalid_response");
  }
  return result.data;
}
