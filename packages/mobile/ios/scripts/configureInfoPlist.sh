#!/bin/sh
# An Xcode build phase. It edits the built Info.plist, for the keys that differ between Debug and Release.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the Firebase emulators serve plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  exit 0
fi

client_id=$(plutil -extract google.iosClientId raw -o - "$SRCROOT/../release.config.json")
if [ -z "$client_id" ]; then
  echo "error: google.iosClientId is empty in packages/mobile/release.config.json. See docs/deployment.md." >&2
  exit 1
fi

# Google sign-in returns to the app through the URL scheme that is its client id in reverse order.
google_scheme="com.googleusercontent.apps.${client_id%%.*}"
plutil -replace CFBundleURLTypes.0.CFBundleURLSchemes -json "[\"fineweight\", \"$google_scheme\"]" "$info_plist"
