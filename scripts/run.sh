#!/usr/bin/env bash
# Usage: run.sh FILE.ts [ARGS]. Installs the npm packages if the lockfile has changed, then becomes
# the given program, so that signals reach it directly.
set -euo pipefail
cd "$(dirname "$0")/.."

stamp=node_modules/.installed-lockfile
if ! cmp -s package-lock.json "$stamp"; then
	echo 'Installing packages. The first time takes a minute or two…'
	if [ -d node_modules ]; then install=(install --no-save); else install=(ci); fi
	npm "${install[@]}" --include=dev --no-audit --no-fund --loglevel=error &
	trap 'kill $! 2>/dev/null; exit 1' INT TERM HUP
	wait $!
	rm -f "$stamp"
	cp package-lock.json "$stamp"
fi

export EXPO_NO_TELEMETRY=1 PATH="$PWD/node_modules/.bin:$PATH"
exec node --import tsx --import ./scripts/end-with-parent.mjs "$@"
