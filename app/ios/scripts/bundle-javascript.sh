#!/bin/sh
# Xcode build phase: bundles the JavaScript, in Release with SERVER_HOST as the default server.
set -e

if [ "$CONFIGURATION" = Release ]; then
  if [ "${SERVER_HOST:-localhost}" = localhost ]; then
    echo "error: Set SERVER_HOST in Project.xcconfig to the host of the server's PUBLIC_URL." >&2
    exit 1
  fi
  export EXPO_PUBLIC_SERVER_URL="https://$SERVER_HOST"
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
