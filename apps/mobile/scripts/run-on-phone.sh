#!/usr/bin/env bash
# run-on-phone.sh ios|android [options of `expo run`]: builds the debug app and starts it.
set -euo pipefail
cd "$(dirname "$0")/.."
export EXPO_NO_TELEMETRY=1 EXPO_PUBLIC_API_URL="${EXPO_PUBLIC_API_URL:-http://localhost:3000}"
platform=$1
shift

if [ "$platform" = android ]; then
  # Leads the phone's localhost:3000 to the dev API. It waits, as Expo may yet start the emulator.
  adb wait-for-device reverse tcp:3000 tcp:3000 &
fi

# The browser preview has port 8081, and would hand the phone its stand-ins.
exec expo "run:$platform" --port 8082 "$@"
