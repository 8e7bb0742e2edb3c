const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];
const HERMES_MESSAGE = "Hermes does not implement this API on every platform.";

const DEV_IMPORTS = {
  group: ["**/dev/*", "@test/*"],
  message: "Production code must not import dev or test code.",
};
const BARREL_IMPORTS = {
  regex: "^(@expo/vector-icons|@expo-google-fonts/[^/]+|date-fns)$",
  message: "Import a subpath. The package root adds every font or function to the bundle.",
};
const UI_LIBRARIES = ["react", "react-native*", "expo*", "@expo/*", "@react-navigation/*"];
const UI_LAYERS = ["@/screens/*", "@/navigation/*", "@/components/*", "@/hooks/*", "@/context/*"];

function restrictImports(files, group, message) {
  const layerPatterns = group ? [{ group, message }] : [];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS, BARREL_IMPORTS, ...layerPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["build", "android", "ios", "**/.expo"]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      // TypeScript reports the same errors, and these rules parse every dependency.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: [...TEST_FILES, "test/**", "e2e/**"],
    rules: {
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["index.ts", "client/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "crypto", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { property: "formatToParts" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { object: "Iterator" },
          { object: "Intl", property: "supportedValuesOf" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "DisplayNames" },
          { object: "Intl", property: "RelativeTimeFormat" },
        ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
        },
      ],
    },
  },
  {
    files: ["client/navigation/lazyScreens.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  restrictImports(["index.ts", "client/**"]),
  restrictImports(
    ["client/domain/**"],
    [...UI_LIBRARIES, ...UI_LAYERS, "@reduxjs/*", "*redux*", "@/store/*", "@/services/*"],
    "The domain layer holds pure functions only.",
  ),
  restrictImports(
    ["client/store/**"],
    [...UI_LIBRARIES, ...UI_LAYERS],
    "The store must not import UI code.",
  ),
  restrictImports(["client/hooks/**"], ["@/screens/*"], "Hooks must not import screens."),
  restrictImports(
    ["client/components/**", "client/illustrations/**"],
    ["@/store/*", "react-redux", "@/screens/*"],
    "Components receive data through props.",
  ),
  restrictImports(
    ["client/screens/**/*.tsx"],
    ["@/store/*", "react-redux"],
    "Screens access the store through hooks.",
  ),
]);
