import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/e2e/support/findChromium";

const PREVIEW_PORT = 8092;
const API_PORT = 8002;

/** Set PREVIEW_URL to test a running `npm run dev` instead of starting new servers. */
const { PREVIEW_URL } = process.env;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screenshots", testDir: "test/screenshots" },
  ],
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: "UTC",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? []
    : [
        {
          command: "npm run dev:server",
          env: { PORT: String(API_PORT) },
          url: `http://127.0.0.1:${API_PORT}/health`,
        },
        {
          command: `npm run dev:preview -- --port ${PREVIEW_PORT}`,
          env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}` },
          // Answers once the bundle is built.
          url: `http://localhost:${PREVIEW_PORT}/index.tsx.bundle?platform=web&dev=true&hot=false&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
          timeout: 300_000,
        },
      ],
});
