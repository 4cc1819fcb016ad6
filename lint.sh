#!/usr/bin/env bash
# Checks types, lint rules, formatting, and unused exports and dependencies. Runs every check even
# when one fails.
exec bash "$(dirname "$0")/scripts/run.sh" scripts/lint.ts
