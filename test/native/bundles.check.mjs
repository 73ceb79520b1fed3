import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

const BUNDLE_DIRECTORY = path.resolve(import.meta.dirname, "../../dist/_expo/static/js");

/** Returns the bundled sources outside node_modules, relative to the repository root. */
function listAppSources(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  assert.ok(existsSync(directory), `${directory} does not exist: run "npm run export" first`);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources)
    .map((source) => source.replace(/^\//, ""))
    .filter((source) => !source.startsWith("node_modules/"));
}

for (const platform of ["android", "ios"]) {
  describe(`${platform} production source map`, () => {
    const sources = listAppSources(platform);

    for (const expectedSource of ["index.ts", "App.tsx", "src/services/device/deviceServices.ts"]) {
      it(`lists ${expectedSource}`, () => {
        assert.ok(sources.includes(expectedSource));
      });
    }

    it("lists nothing from dev/, test/, e2e/ or bench/", () => {
      assert.deepEqual(
        sources.filter((source) => /^(dev|test|e2e|bench)\//.test(source)),
        [],
      );
    });

    it("lists no test file", () => {
      assert.deepEqual(
        sources.filter((source) => /\.(test|spec|check)\.\w+$/.test(source)),
        [],
      );
    });
  });
}
