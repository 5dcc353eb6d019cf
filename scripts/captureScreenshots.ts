import { spawnSync } from "node:child_process";
import path from "node:path";
import { parseArgs } from "node:util";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: "string" },
    "text-scale": { type: "string" },
    grep: { type: "string", default: "." },
  },
});
const [outputDirectory, ...fileFilters] = positionals;

if (!outputDirectory) {
  console.error(
    "Usage: npm run screenshots -- <output_directory> [file filter] [--grep title] [--size 320x568] [--text-scale 2]",
  );
  process.exit(2);
}

const { status } = spawnSync(
  "playwright",
  ["test", "--project=screenshots", "--grep", values.grep, ...fileFilters],
  {
    stdio: "inherit",
    env: {
      ...process.env,
      SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
      SCREENSHOT_SIZE: values.size,
      SCREENSHOT_TEXT_SCALE: values["text-scale"],
    },
  },
);
process.exitCode = status ?? 1;
