import { resolve } from "node:path";

// Far from the test schools, so that code which depends on the phone's zone fails.
process.env.TZ = "America/Los_Angeles";
// As in an exported bundle.
process.env.EXPO_BASE_URL = "/app";

function defineProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/app"],
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setUp.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          plugins: [resolve(import.meta.dirname, "test/app/support/dynamicImportPlugin.cjs")],
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
  };
}

export default {
  projects: [defineProject("ios"), defineProject("android")],
  maxWorkers: 2,
  // With a cold cache, the first test also compiles React Native's lazily loaded modules.
  testTimeout: 120000,
};
