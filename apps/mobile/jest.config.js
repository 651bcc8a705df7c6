/** @type {import("jest").Config} */
module.exports = {
  // The first test of a cold run also waits for React Native to be transformed.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/phoneTests/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-unistyles/mocks", "../../packages/app/src/ui/theme.ts"],
    setupFilesAfterEnv: ["./phoneTests/setup.ts"],
  })),
};
