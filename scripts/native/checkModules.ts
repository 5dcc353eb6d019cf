// Compares each TurboModule's Kotlin and Objective-C++ methods with the spec that codegen wrote.
// Usage: tsx checkModules.ts CODEGEN_DIRECTORY
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SPECS_DIRECTORY = "src/core/platform/native/specs";

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
  void: "Unit",
};

function readFileByName(directory: string, fileName: string): string {
  const filePath = readdirSync(directory, {
    recursive: true,
    encoding: "utf8",
  }).find((entry) => path.basename(entry) === fileName);
  if (!filePath) {
    throw new Error(`${directory} has no file named ${fileName}`);
  }
  return readFileSync(path.join(directory, filePath), "utf8");
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

/** Returns signatures in the form `name(Double,Promise): Unit`. */
function listJavaSignatures(source: string): string[] {
  const convertType = (type: string): string =>
    KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type;
  return [...source.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameters]) =>
      `${name}(${listCaptures(parameters, /(\w+) \w+/g).map(convertType)}): ${convertType(returnType)}`,
  );
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(
    ([, name, parameters, returnType = "Unit"]) =>
      `${name}(${listCaptures(parameters, /: (\w+)/g)}): ${returnType}`,
  );
}

function listObjectiveCSignatures(source: string): string[] {
  return listCaptures(source, /^(- \([^;{]+)/gm).map((signature) =>
    signature.replace(/\s+/g, " ").trim(),
  );
}

function compareSignatures(
  fileName: string,
  expected: string[],
  actual: string[],
): void {
  if (expected.length === 0) {
    throw new Error(`Codegen wrote no methods for ${fileName}`);
  }
  const missing = expected.filter((signature) => !actual.includes(signature));
  if (missing.length > 0) {
    throw new Error(`${fileName} lacks:\n${missing.join("\n")}`);
  }
  console.log(`${fileName} implements the spec's ${expected.length} methods.`);
}

function checkModule(name: string, codegenDirectory: string): void {
  compareSignatures(
    `${name}Module.kt`,
    listJavaSignatures(
      readFileByName(codegenDirectory, `Native${name}Spec.java`),
    ),
    listKotlinSignatures(readFileByName("android/app/src", `${name}Module.kt`)),
  );

  const [protocol] = listCaptures(
    readFileByName(path.join(codegenDirectory, "build"), "DozemarkSpecs.h"),
    new RegExp(`@protocol Native${name}Spec (.*?)@end`, "gs"),
  );
  compareSignatures(
    `${name}Module.mm`,
    listObjectiveCSignatures(protocol),
    listObjectiveCSignatures(
      readFileByName("ios/Dozemark", `${name}Module.mm`),
    ),
  );
}

for (const fileName of readdirSync(SPECS_DIRECTORY)) {
  checkModule(fileName.replace(/^Native|\.ts$/g, ""), process.argv[2]);
}
