const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** The directories of `src/` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  utils: ["domain"],
  database: ["domain"],
  csv: ["domain", "utils"],
  backup: ["domain", "utils", "database"],
  services: ["database", "hooks"],
  store: ["domain", "utils", "database", "csv", "backup", "services", "hooks"],
  theme: ["domain", "hooks"],
  formatting: ["domain", "utils", "hooks"],
  hooks: ["domain", "utils", "theme", "formatting"],
  components: ["domain", "utils", "services", "theme", "formatting", "hooks"],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: "./src",
  except: [directory, ...allowedDirectories].map((name) => `./${name}`),
}));

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_MESSAGE = "The app makes no network request.";
const HERMES_MESSAGE = "Hermes does not implement this on every platform.";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "screenshots", "test-results"]),
  expoConfig,
  {
    rules: {
      // decimal.js, papaparse and fast-check are documented with a default import.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["index.ts", "App.tsx", "{src,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["App.tsx", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./App.tsx"], from: ["./dev", "./test", "./e2e", "./bench"] },
            { target: "./src/screens", from: "./src/navigation", except: ["./routes.ts"] },
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "StyleSheet"],
              message: "Use Dialog, and `tw` from useTheme.",
            },
            ...["@expo/vector-icons", "@expo-google-fonts/plus-jakarta-sans", "date-fns"].map(
              (name) => ({
                name,
                message: "Import by subpath: the package root bundles everything.",
              }),
            ),
          ],
          patterns: [
            { group: ["**/device/*"], message: "Only an entry point imports services/device." },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "__DEV__", message: "Pass a stand-in from dev/ instead." },
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...[
          "formatToParts",
          "toSorted",
          "groupBy",
          "DisplayNames",
          "supportedValuesOf",
          "PluralRules",
          "RelativeTimeFormat",
          "ListFormat",
        ].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name=/^(notation|signDisplay)$/]", message: HERMES_MESSAGE },
        { selector: "Literal[value='web']", message: "Pass a browser stand-in from dev/ instead." },
      ],
    },
  },
]);
