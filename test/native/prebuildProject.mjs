import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "../..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];
const EXPO_ENVIRONMENT = {
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

function runCommand(projectDirectory, commandName, commandArguments) {
  return execFileSync(
    path.join(projectDirectory, "node_modules/.bin", commandName),
    commandArguments,
    {
      cwd: projectDirectory,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}

/** Runs prebuild on a copy in `projectDirectory`, because it rewrites package.json. */
export function prebuildProject(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runCommand(projectDirectory, "expo", ["prebuild", "--no-install"]);
}

/** `subcommand` is "resolve" for Expo modules, or "react-native-config" for other libraries. */
export function queryAutolinking(projectDirectory, subcommand, platform) {
  const commandArguments = [subcommand, "--platform", platform, "--json"];
  return JSON.parse(runCommand(projectDirectory, "expo-modules-autolinking", commandArguments));
}
