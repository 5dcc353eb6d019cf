/** Writes the license texts for the Licenses screen. `--check` fails when the file is stale. */
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { buildLicenseIndex } from "./licenseIndex";
import { listNativeLicenses } from "./nativeLicenses";
import { listPackageLicenses } from "./packageLicenses";

const OUTPUT_PATH = "src/features/settings/generated/licenses.json";

const { values } = parseArgs({ options: { check: { type: "boolean" } } });
const licenses = [...listNativeLicenses("."), ...listPackageLicenses(".")];
const content = `${JSON.stringify(buildLicenseIndex(licenses))}\n`;

if (!values.check) {
  writeFileSync(OUTPUT_PATH, content);
} else if (readFileSync(OUTPUT_PATH, "utf8") !== content) {
  console.error(`${OUTPUT_PATH} is stale. Run: npm run generate:licenses`);
  process.exitCode = 1;
}
