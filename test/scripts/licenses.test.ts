import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildLicenseIndex } from "../../scripts/licenses/licenseIndex";
import { listPackageLicenses } from "../../scripts/licenses/packageLicenses";

let projectDirectory: string;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "licenses-"));
});

afterEach(() => rmSync(projectDirectory, { recursive: true }));

function listPackageNames(packages) {
  for (const directory of Object.keys(packages)) {
    mkdirSync(path.join(projectDirectory, directory), { recursive: true });
  }
  writeFileSync(
    path.join(projectDirectory, "package-lock.json"),
    JSON.stringify({ packages }),
  );
  return listPackageLicenses(projectDirectory).map(({ name }) => name);
}

test("lists hoisted and nested dependencies by name", () => {
  const names = listPackageNames({
    "": { dependencies: { player: "1" } },
    "node_modules/player": {
      license: "MIT",
      dependencies: { nested: "1", hoisted: "1" },
    },
    "node_modules/player/node_modules/nested": { license: "MIT" },
    "node_modules/hoisted": { license: "MIT", dependencies: { player: "1" } },
  });
  expect(names).toEqual(["hoisted", "nested", "player"]);
});

test("leaves out build tools and development and optional dependencies", () => {
  const names = listPackageNames({
    "": {
      dependencies: { "@expo/cli": "1" },
      devDependencies: { jest: "1" },
      optionalDependencies: { fsevents: "1" },
    },
  });
  expect(names).toEqual([]);
});

test("refuses a package without a license", () => {
  const packages = {
    "": { dependencies: { player: "1" } },
    "node_modules/player": {},
  };
  expect(() => listPackageNames(packages)).toThrow(
    "no license for node_modules/player",
  );
});

test("stores a shared paragraph once, however it is wrapped", () => {
  const { packages, paragraphs } = buildLicenseIndex([
    {
      name: "a",
      license: "MIT",
      text: "Copyright A\n\nPermission is\ngranted.",
    },
    {
      name: "b",
      license: "MIT",
      text: "Copyright B\r\n\r\nPermission\r\nis granted.\r\n",
    },
  ]);
  expect(paragraphs).toEqual([
    "Copyright A",
    "Permission is granted.",
    "Copyright B",
  ]);
  expect(packages[1].paragraphIndexes).toEqual([2, 1]);
});
