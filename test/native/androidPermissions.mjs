import { existsSync } from "node:fs";
import path from "node:path";

import configPlugins from "expo/config-plugins.js";

import { queryAutolinking } from "./prebuildProject.mjs";

function listLibraryDirectories(projectDirectory) {
  const { modules } = queryAutolinking(projectDirectory, "resolve", "android");
  const { dependencies } = queryAutolinking(projectDirectory, "react-native-config", "android");
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/**
 * Returns the sorted permissions of `buildType`, merging manifests from lowest priority to highest
 * as Gradle does. Manifests of Maven dependencies are not in node_modules and are not included.
 */
export async function listMergedPermissions(projectDirectory, buildType) {
  const manifestPaths = [
    ...listLibraryDirectories(projectDirectory).map((directory) =>
      path.join(directory, "src/main"),
    ),
    path.join(projectDirectory, "android/app/src/main"),
    path.join(projectDirectory, "android/app/src", buildType),
  ].map((directory) => path.join(directory, "AndroidManifest.xml"));

  const permissions = new Set();
  for (const manifestPath of manifestPaths.filter(existsSync)) {
    const { manifest } = await configPlugins.XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
}
