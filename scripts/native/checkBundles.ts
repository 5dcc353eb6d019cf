// Builds both release bundles, compiles them with hermesc, and fails on a development-only source.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { formatMegabytes } from "../support/formatMegabytes";
import { findDevelopmentSources, listSources } from "./bundleSources";

const PLATFORMS = ["ios", "android"];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand("npx", [
    "expo",
    "export:embed",
    ...["--platform", platform, "--dev", "false", "--minify", "false"],
    ...["--entry-file", path.resolve("index.js")],
    ...["--bundle-output", bundlePath, "--sourcemap-output", sourceMapPath],
  ]);
  const sources = listSources(JSON.parse(readFileSync(sourceMapPath, "utf8")));
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains:\n${developmentSources.join("\n")}`,
    );
  }

  runCommand(HERMESC_PATH, [
    ...["-emit-binary", "-O", "-w"],
    ...["-out", bytecodePath, bundlePath],
  ]);
  const sizeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${sources.length} sources, ${formatMegabytes(sizeBytes)} of bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(
  path.join(tmpdir(), "dozemark-bundles-"),
);
try {
  PLATFORMS.forEach((platform) => checkBundle(platform, temporaryDirectory));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
