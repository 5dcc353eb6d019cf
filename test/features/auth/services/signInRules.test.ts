import {
  emailSchema,
  parseCodeInput,
} from "../../../../src/features/auth/services/signInRules";

test.each([
  "a+books@example.co.uk",
  "o'brien@example.com",
  "leser@bücher.example",
])("accepts the address %s", (email) => {
  expect(emailSchema.parse(` ${email} `)).toBe(email);
});

test.each([
  "",
  "listener",
  "listener@example",
  "a b@example.com",
  "a@@example.com",
  "a@example..com",
])("rejects the address '%s'", (email) => {
  expect(emailSchema.safeParse(email).success).toBe(false);
});

test("rejects an address of more than 254 characters", () => {
  expect(emailSchema.safeParse(`${"a".repeat(243)}@example.com`).success).toBe(
    false,
  );
});

test("a pasted code loses the text around its digits", () => {
  expect(parseCodeInput("Your code: 482 917.", "")).toBe("482917");
});

test("a pasted code replaces the digits before it", () => {
  expect(parseCodeInput("11482917", "11")).toBe("482917");
});

test("a seventh digit is ignored", () => {
  expect(parseCodeInput("4829175", "482917")).toBe("482917");
});
