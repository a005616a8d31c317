#!/usr/bin/env bash
# Generates the iOS and Android projects in a temporary copy and runs the assertions in prebuild/.
set -euo pipefail
cd "$(dirname "$0")/.."

PREBUILD_DIRECTORY="$(mktemp -d)"
export PREBUILD_DIRECTORY
trap 'rm -rf "$PREBUILD_DIRECTORY"' EXIT

cp -R app.config.ts package.json tsconfig.json assets modules plugins "$PREBUILD_DIRECTORY"
ln -s "$PWD/node_modules" "$PREBUILD_DIRECTORY/node_modules"
(cd "$PREBUILD_DIRECTORY" && npx expo prebuild --no-install)

npx tsx --test scripts/prebuild/androidAssertions.ts scripts/prebuild/iosAssertions.ts
