import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

/** Writes each file. With `--check` it writes nothing, and reports each stale file with the npm script `scriptName`. */
export function writeGeneratedFiles(
  scriptName: string,
  contentsByPath: Record<string, string>,
): void {
  const { values } = parseArgs({ options: { check: { type: "boolean" } } });
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    if (!values.check) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (
      !existsSync(filePath) ||
      readFileSync(filePath, "utf8") !== content
    ) {
      console.error(`${filePath} is stale. Run: npm run ${scriptName}`);
      process.exitCode = 1;
    }
  }
}
