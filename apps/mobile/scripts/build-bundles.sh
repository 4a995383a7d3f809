#!/usr/bin/env bash
# Makes both phones' release bundles, their source maps and their Hermes bytecode in dist/.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1

if [ -z "${EXPO_PUBLIC_API_URL:-}" ]; then
  echo 'EXPO_PUBLIC_API_URL is not set, so these bundles can reach no server.'
  export EXPO_PUBLIC_API_URL=https://mendalong.invalid
fi
node scripts/check-api-url.js

[ "$(uname)" = Darwin ] && host=osx-bin || host=linux64-bin
hermesc="$(dirname "$(node -p "require.resolve('hermes-compiler/package.json')")")/hermesc/$host/hermesc"

rm -rf dist
for platform in ios android; do
  out="dist/$platform"
  mkdir -p "$out"
  # Unminified, as in the native builds: Hermes does its own optimising.
  expo export:embed --platform "$platform" --dev false --minify false --entry-file "$PWD/index.js" \
    --bundle-output "$out/main.jsbundle" --sourcemap-output "$out/main.jsbundle.map" \
    --assets-dest "$out"
  "$hermesc" -emit-binary -O -w -output-source-map -out "$out/main.hbc" "$out/main.jsbundle"

  if grep -qE '"[^"]*apps/(mobile|server)/dev/' "$out/main.jsbundle.map"; then
    echo "The $platform bundle holds code from dev/." >&2
    exit 1
  fi
done
