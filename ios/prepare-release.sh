#!/bin/bash
# An Xcode build phase. It checks the release settings and adds Firebase's configuration to the app.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkRelease.ts ios
cp ios/GoogleService-Info.plist "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
