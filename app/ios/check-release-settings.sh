#!/bin/sh
# Xcode build phase: fails a release build whose settings are still the defaults.

[ "$CONFIGURATION" = Release ] || exit 0

case "$TAILSPAN_API_URL" in
  https://*) ;;
  *)
    echo "error: TAILSPAN_API_URL must start with https:// in a release build, got $TAILSPAN_API_URL"
    exit 1
    ;;
esac

if [ "${TAILSPAN_MAPS_API_KEY:-unset}" = unset ]; then
  echo "error: TAILSPAN_MAPS_API_KEY is required in a release build"
  exit 1
fi
