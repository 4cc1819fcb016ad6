#!/usr/bin/env bash
# npm's `prepare`, the only script that runs before a package is made from a git URL. It also runs
# after every install in a checkout, where it must do nothing. Only packing names the package's source.
set -euo pipefail
[ -n "${npm_package_resolved:-}" ] || exit 0

# For a global install from git, npm first links its temporary clone into place, and then deletes it.
if [ -n "${_PACOTE_NO_PREPARE_:-}" ] && [ "$npm_package_resolved" = null ]; then
	echo 'A global install from git needs --install-links: npm install -g --install-links URL' >&2
	exit 1
fi

# The checkout's own packages are installed the usual way, whatever the outer npm was told.
unset npm_package_resolved npm_config_{global,location,prefix,dry_run,install_links}
exec bash scripts/run.sh scripts/build-package.ts >&2
