import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { formatStandardLicense } from "./standardLicenses";

/** Dependencies of Expo and React Native that run only at build time. They and their own dependencies are not in the app. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    "^@babel/(?!runtime$)",
    "^@types/",
    "^babel-",
    "^@expo/(cli|config|env|fingerprint|image-utils|local-build|metro)",
    "^@react-native/(codegen|community-cli-plugin|gradle-plugin)$",
    "^(commander|expo-modules-autolinking|metro-source-map|react-devtools-core|tinyglobby|ws|yargs)$",
  ].join("|"),
);

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface LockedPackage {
  license?: string;
  dependencies?: Record<string, string>;
}

/** Keyed by install directory, such as "node_modules/axios". The project's own key is "". */
type LockedPackages = Record<string, LockedPackage>;

export interface PackageLicense {
  name: string;
  license: string;
  url: string;
  text: string;
}

/** Finds `name` as Node does: in the nearest node_modules at or above `directory`. */
function resolveDirectory(
  packages: LockedPackages,
  directory: string,
  name: string,
): string {
  const candidate = path.posix.join(directory, "node_modules", name);
  if (candidate in packages) {
    return candidate;
  }
  if (directory === ".") {
    throw new Error(`package-lock.json has no entry for dependency ${name}`);
  }
  return resolveDirectory(packages, path.posix.dirname(directory), name);
}

function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n");
}

/**
 * Lists the project's runtime dependencies and theirs, sorted by name. Optional dependencies
 * are left out, because they differ between machines.
 */
export function listPackageLicenses(
  projectDirectory: string,
): PackageLicense[] {
  const lockPath = path.join(projectDirectory, "package-lock.json");
  const { packages } = JSON.parse(readFileSync(lockPath, "utf8")) as {
    packages: LockedPackages;
  };
  const licensesByName = new Map<string, PackageLicense>();
  // The loop also visits the directories that it adds.
  const directories = new Set([""]);

  for (const parent of directories) {
    for (const name of Object.keys(packages[parent].dependencies ?? {})) {
      if (BUILD_TOOL_PATTERN.test(name)) {
        continue;
      }
      const directory = resolveDirectory(packages, parent, name);
      const { license } = packages[directory];
      if (license === undefined) {
        throw new Error(`package-lock.json names no license for ${directory}`);
      }
      const text =
        readLicenseText(path.join(projectDirectory, directory)) ||
        formatStandardLicense(license, `the authors of ${name}`);
      const url = `https://www.npmjs.com/package/${name}`;
      licensesByName.set(name, { name, license, url, text });
      directories.add(directory);
    }
  }
  return [...licensesByName.values()].sort((left, right) =>
    left.name < right.name ? -1 : 1,
  );
}
