#!/usr/bin/env bash
# The checks of the Kotlin and Swift code that need no platform SDK. See docs/devices.md for the tools.
set -euo pipefail
cd "$(dirname "$0")/../.."

codegen_directory=$(mktemp -d)
trap 'rm -rf "$codegen_directory"' EXIT

npx react-native codegen --source app --outputPath "$codegen_directory" >/dev/null
npx tsx scripts/native/checkModules.ts "$codegen_directory"

git ls-files -z 'android/*.kt' | xargs -0 ktlint --relative
echo "ktlint passed."
scripts/watch/testWearCore.sh

if command -v swiftc >/dev/null; then
  git ls-files -z 'ios/*.swift' | xargs -0 -n 1 swiftc -frontend -parse
  git ls-files -z 'ios/*.swift' | xargs -0 swift format lint --strict
  echo "The Swift syntax and format checks passed."
  swift test --package-path ios/DozemarkWatch
else
  echo "Skipped the Swift checks: swiftc is not on PATH."
fi
