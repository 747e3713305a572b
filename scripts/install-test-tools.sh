#!/usr/bin/env bash
# Installs the programs that the tests drive, where they are missing.
set -euo pipefail

has() { command -v "$1" >/dev/null; }

missing=()
has "${CHROMIUM:-chromium}" || missing+=(chromium)
has ffmpeg || missing+=(ffmpeg)
# Debian keeps PostgreSQL's server programs off the PATH.
has initdb || compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || missing+=(postgresql)
has kiwix-serve || missing+=(kiwix-tools)
has zimwriterfs || missing+=(zim-tools)
((${#missing[@]})) || exit 0

if ! has apt-get; then
  echo "The tests need: ${missing[*]}. There is no apt here, so install them, put them on the PATH and try again." >&2
  exit 1
fi

echo "Installing with apt: ${missing[*]}"
apt=(env DEBIAN_FRONTEND=noninteractive apt-get -qq)
((EUID == 0)) || apt=(sudo "${apt[@]}")
"${apt[@]}" update
"${apt[@]}" install -y --no-install-recommends "${missing[@]}"
