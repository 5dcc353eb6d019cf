/** Writes the server's OpenAPI document and the app's API types. `--check` fails when either is stale. */
import { execFileSync } from "node:child_process";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

import { writeGeneratedFiles } from "../support/generatedFiles";

const DOCUMENT_PATH = "server/openapi.json";
const TYPES_PATH = "src/core/api/generated/schema.ts";

async function generateApi(): Promise<void> {
  const document = execFileSync(
    "poetry",
    ["-C", "server", "run", "python", "-m", "scripts.print_openapi"],
    { encoding: "utf8" },
  );
  const types =
    COMMENT_HEADER +
    astToString(await openapiTS(document, { enumValues: true }));
  writeGeneratedFiles("generate:api", {
    [DOCUMENT_PATH]: document,
    [TYPES_PATH]: types,
  });
}

generateApi().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
