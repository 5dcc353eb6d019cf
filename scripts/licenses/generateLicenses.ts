/** Writes the license texts for the Licenses screen. `--check` fails when the file is stale. */
import { writeGeneratedFiles } from "../support/generatedFiles";
import { buildLicenseIndex } from "./licenseIndex";
import { listNativeLicenses } from "./nativeLicenses";
import { listPackageLicenses } from "./packageLicenses";

const OUTPUT_PATH = "src/features/settings/generated/licenses.json";

const licenses = [...listNativeLicenses("."), ...listPackageLicenses(".")];
const content = `${JSON.stringify(buildLicenseIndex(licenses))}\n`;

writeGeneratedFiles("generate:licenses", { [OUTPUT_PATH]: content });
