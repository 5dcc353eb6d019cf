import { z } from "zod";

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes only. The server has the full rules, international domains included. */
export const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH)
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/);

/** Returns the code field's digits after an edit. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, "");
  return digits.length === previousCode.length + CODE_LENGTH
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}
