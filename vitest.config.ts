import { defineConfig } from "vitest/config";

const SLOW = "{apps,packages,scripts}/**/*.slow.test.ts";

export default defineConfig(({ mode }) => ({
  test:
    mode === "slow"
      ? { include: [SLOW], testTimeout: 900_000, hookTimeout: 900_000, fileParallelism: false }
      : {
          include: ["{apps,packages}/**/*.test.ts"],
          exclude: [SLOW, "**/node_modules/**", "apps/mobile/phoneTests/**"],
          globalSetup: "scripts/speechData.ts",
          maxWorkers: "100%",
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
}));
