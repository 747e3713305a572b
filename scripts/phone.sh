#!/usr/bin/env bash
# Runs the backend on the local network for as long as Expo's development server runs.
set -euo pipefail
cd "$(dirname "$0")/.."

# A development build looks for the backend on port 8080 of the computer that serves it.
if [[ ${PORT:-8080} != 8080 && -z ${EXPO_PUBLIC_API_URL:-} ]]; then
  echo "With PORT=$PORT, also set EXPO_PUBLIC_API_URL=http://<this computer's address>:$PORT." >&2
  exit 1
fi

HOST=${HOST:-0.0.0.0} node dist/cli.js serve &
backend=$!
trap 'kill "$backend" 2>/dev/null || true; wait' EXIT

cd mobile
# Expo would take PORT for its own.
env -u PORT npx expo start --lan
