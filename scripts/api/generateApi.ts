/** Writes the server's OpenAPI document and the app's API types. `--check` fails when either is stale. */
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { parseArgs } from "node:util";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

const DOCUMENT_PATH = "server/openapi.json";
const TYPES_PATH = "src/core/api/generated/schema.ts";

async function generateFiles(): Promise<Map<string, string>> {
  const document = execFileSync(
    "poetry",
    ["-C", "server", "run", "python", "-m", "scripts.print_openapi"],
    {
      encoding: "utf8",
    },
  );
  const types =
    COMMENT_HEADER +
    astToString(await openapiTS(document, { enumValues: true }));
  return new Map([
    [DOCUMENT_PATH, document],
    [TYPES_PATH, types],
  ]);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: "boolean" } } });
  for (const [path, content] of await generateFiles()) {
    if (!values.check) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, "utf8") !== content) {
      console.error(`${path} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
