const withAndroidSourceFile = require("./withAndroidSourceFile");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes INTERNET from the release build type only, because debug builds need it for Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutReleaseInternet(config) {
  return withAndroidSourceFile(config, {
    relativePath: "release/AndroidManifest.xml",
    content: RELEASE_MANIFEST,
  });
};
