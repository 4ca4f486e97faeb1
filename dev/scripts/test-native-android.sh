#!/usr/bin/env bash
# Checks the Android sources without the Android SDK: lints every Kotlin file,
# links every shader, and compiles and tests the package com.stepveil.core.
set -euo pipefail
cd "$(dirname "$0")/../.."

for tool_name in kotlinc ktlint java glslangValidator ffmpeg ffprobe; do
  if ! command -v "$tool_name" >/dev/null; then
    echo "$tool_name is not on PATH; docs/android.md lists the required tools" >&2
    exit 1
  fi
done

source_directory=android/app/src/main/java
shader_directory=android/app/src/main/assets/shaders
test_directory=test/native/android
build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT

ktlint --relative --editorconfig=android/.editorconfig "$source_directory" "$test_directory"

for fragment_shader in "$shader_directory"/*.frag; do
  glslangValidator -l "$shader_directory/quad.vert" "$fragment_shader"
done

# The language version is that of kotlinVersion in android/build.gradle.
kotlinc -language-version 2.1 -api-version 2.1 -Xjdk-release=17 -Werror -include-runtime \
  -d "$build_directory/tests.jar" "$source_directory/com/stepveil/core" "$test_directory"
java -Djava.io.tmpdir="$build_directory" -jar "$build_directory/tests.jar"
