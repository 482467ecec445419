import { defineProject } from 'vitest/config'

export default defineProject({ test: { name: 'e2e', testTimeout: 180_000 } })
