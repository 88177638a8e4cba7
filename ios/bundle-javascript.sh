#!/bin/bash
# Xcode build phase. With SENTRY_AUTH_TOKEN set, it also uploads the source map.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
bundle_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [[ -n "$SENTRY_AUTH_TOKEN" ]]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle_script"
else
  /bin/bash "$bundle_script"
fi
