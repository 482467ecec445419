import { defineConfig } from 'vitest/config'

const MEDIA_OPTIONS = {
  globalSetup: 'test/support/media-global-setup.ts',
  testTimeout: 180_000,
  hookTimeout: 180_000,
}

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts', 'dev/**/*.test.ts', 'test/native/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      { test: { name: 'media', include: ['test/media/**/*.test.ts'], ...MEDIA_OPTIONS } },
      'apps/server/vitest.config.ts',
      'test/e2e/vitest.config.mts',
    ],
  },
})
