import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "../scripts/speechData.ts",
  fullyParallel: true,
  // Audio is captured in real time, and a starved browser drops some of it.
  workers: Math.max(1, Math.min(4, availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
});
