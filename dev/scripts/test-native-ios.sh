#!/usr/bin/env bash
# Parses and lints every Swift file, then compiles and tests the Foundation-only ones.
# Uses `swift` from PATH or, as root, the toolchain in the chroot that SWIFT_ROOT names.
set -euo pipefail

project_directory=$(cd "$(dirname "${BASH_SOURCE[0]}")/../.." && pwd)

if [[ -n "${SWIFT_ROOT:-}" ]]; then
  if [[ ! -d "$SWIFT_ROOT/proc" ]]; then
    echo "SWIFT_ROOT must name a chroot, received $SWIFT_ROOT" >&2
    exit 1
  fi
  # The mounts exist only in the new namespace, and the project is read-only there.
  exec unshare --mount sh -ec '
    mount -t proc proc "$1/proc"
    mount --bind -o ro "$2" "$1/mnt"
    exec chroot "$1" env -i HOME=/root PATH=/usr/bin:/bin bash /mnt/dev/scripts/test-native-ios.sh
  ' sh "$SWIFT_ROOT" "$project_directory"
fi

if ! command -v swift >/dev/null; then
  echo 'swift is not in PATH and SWIFT_ROOT is not set; see docs/ios.md' >&2
  exit 1
fi

build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT

cd "$project_directory/ios"
source_paths=(Core/Package.swift Core/Sources Core/Tests Shared Stepveil StepveilBroadcast)

find "${source_paths[@]}" -name '*.swift' -exec swiftc -frontend -parse -swift-version 5 {} +
swift format lint --strict --recursive "${source_paths[@]}"
swift test --package-path Core --scratch-path "$build_directory" -Xswiftc -warnings-as-errors
