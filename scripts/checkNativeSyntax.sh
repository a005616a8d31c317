#!/usr/bin/env bash
# Parses every Swift file and lints every Kotlin file under modules/. Needs npm and micromamba.
# The tools are large, so they are installed once into NATIVE_TOOLS_DIRECTORY, outside the project.
set -euo pipefail
cd "$(dirname "$0")/.."

tools_directory="${NATIVE_TOOLS_DIRECTORY:-$HOME/.cache/keeplight-native-tools}"

if [ ! -d "$tools_directory/swift/node_modules/tree-sitter-swift" ]; then
  # Both packages ship their binaries. The install scripts only fetch the unused grammar compiler.
  npm install --prefix "$tools_directory/swift" --ignore-scripts --no-audit --no-fund \
    tree-sitter@0.22.4 tree-sitter-swift@0.7.1
fi
if [ ! -x "$tools_directory/ktlint/bin/ktlint" ]; then
  micromamba create --yes --quiet --prefix "$tools_directory/ktlint" --channel conda-forge ktlint
fi

NODE_PATH="$tools_directory/swift/node_modules" \
  find modules -name '*.swift' -exec node scripts/checkSwiftSyntax.js {} +
micromamba run --prefix "$tools_directory/ktlint" ktlint --relative 'modules/**/*.kt'
echo 'Swift and Kotlin syntax is valid.'
