const ES_MODULE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "d3-",
  "internmap",
];
const TRANSFORM_OPTIONS = {
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

/** `.test.tsx` files render the app, under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setupRendering.ts"],
    ...TRANSFORM_OPTIONS,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "unit",
      testMatch: ["**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setupPropertyTests.ts"],
      ...TRANSFORM_OPTIONS,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
