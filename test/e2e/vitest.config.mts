import { defineProject } from 'vitest/config'

export default defineProject({
  test: {
    name: 'e2e',
    globalSetup: 'support/global-setup.ts',
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    // Chromium and FFmpeg use every core, so these files run alone, after the other projects.
    fileParallelism: false,
    sequence: { groupOrder: 1 },
  },
})
