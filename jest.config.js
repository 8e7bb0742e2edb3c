const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
  "@shopify/flash-list",
  "@bacons/apple-targets",
];

/** Directories that import no React Native code. Their tests run once, without a platform preset. */
const PLATFORM_INDEPENDENT_DIRECTORIES = [
  "<rootDir>/client/domain/",
  "<rootDir>/client/store/",
  "<rootDir>/client/content/",
];

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/client/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

function createTransform(platform) {
  return {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/(client|dev|modules)/**/*.test.ts?(x)"],
    testPathIgnorePatterns: PLATFORM_INDEPENDENT_DIRECTORIES,
    transform: createTransform(platform),
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
    moduleNameMapper,
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  maxWorkers: "100%",
  // A worker retains the module graph of each screen test file, which slows its garbage collection.
  workerIdleMemoryLimit: "700MB",
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testMatch: PLATFORM_INDEPENDENT_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
      transform: createTransform("ios"),
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
