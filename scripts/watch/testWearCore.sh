#!/usr/bin/env bash
# Runs the tests of android/wear-core without the Android SDK or a Maven repository.
# Needs Debian's junit4 and an active conda-forge environment with kotlin and gradle.
# The gradle package only supplies kotlinx.serialization.
set -euo pipefail
cd "$(dirname "$0")/../.."

kotlin_libraries="${CONDA_PREFIX:?must name an environment with kotlin and gradle}/libexec/kotlin/lib"
jars=(
  "$kotlin_libraries"/kotlin-{stdlib,test,test-junit}.jar
  "$CONDA_PREFIX"/share/gradle-*/lib/kotlinx-serialization-*.jar
  /usr/share/java/{junit4,hamcrest}.jar
)
classpath=$(IFS=: && echo "${jars[*]}")
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc android/wear-core/src -d "$output_directory" -classpath "$classpath" -language-version 2.1 \
  -Werror -Xplugin="$kotlin_libraries/kotlinx-serialization-compiler-plugin.jar"

mapfile -t test_classes < <(find android/wear-core/src/test/kotlin -name '*Test.kt' -printf '%P\n' | sed 's/\.kt$//; s|/|.|g')
java -classpath "$output_directory:test/fixtures/watch:$classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
