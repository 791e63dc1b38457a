#!/usr/bin/env bash
# Sends texts through Debian's Kannel to its fake carrier. Needs root, and iproute2.
set -euo pipefail
cd "$(dirname "$0")/.."

# Unpacked and not installed, because the package starts a daemon.
export KANNEL_ROOT=${KANNEL_ROOT:-}
if [[ -z $KANNEL_ROOT ]]; then
  KANNEL_ROOT=$(mktemp -d)
  trap 'rm -rf "$KANNEL_ROOT"' EXIT
  (cd "$KANNEL_ROOT" && apt-get download -qq -o APT::Sandbox::User=root kannel kannel-extras)
  DEBIAN_FRONTEND=noninteractive apt-get satisfy -y -qq "$(dpkg-deb -f "$KANNEL_ROOT"/kannel_*.deb Depends)"
  for package in "$KANNEL_ROOT"/*.deb; do dpkg-deb -x "$package" "$KANNEL_ROOT"; done
fi

# Two of Kannel's ports bind every address.
unshare --net env -u TEST_DATABASE_URL sh -c \
  'ip link set lo up && exec node_modules/.bin/vitest run --config server/spec/kannel/vitest.config.ts'
