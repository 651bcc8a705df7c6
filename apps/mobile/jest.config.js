/** Puts the screens through the React Compiler, as a build does. */
function compilingTransform(preset) {
  const { transform } = require(`${preset}/jest-preset`);
  const [babelJest, options] = transform["\\.[jt]sx?$"];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { "/(packages/app/src|apps/mobile/app)/.+[.]tsx?$": [babelJest, { ...options, caller }] };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first test of a cold run also waits for React Native to be transformed.
  testTimeout: 300_000,
  // The default leaves a core idle, which on two cores is half of them.
  maxWorkers: "100%",
  projects: ["jest-expo/ios", "jest-expo/android"].map((preset) => ({
    preset,
    displayName: preset.replace("jest-expo/", ""),
    transform: compilingTransform(preset),
    testMatch: ["<rootDir>/phoneTests/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "react-native-unistyles/mocks",
      "../../packages/app/src/ui/theme.ts",
    ],
    setupFilesAfterEnv: ["./phoneTests/setup.ts"],
  })),
};
