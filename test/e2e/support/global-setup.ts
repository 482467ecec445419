import type { TestProject } from 'vitest/node'
import { prepareApp } from '../../../dev/harness/browser'

export default async function startBundler(project: TestProject) {
  const bundler = await prepareApp()
  project.provide('appOrigin', bundler.origin)
  return bundler.close
}

declare module 'vitest' {
  interface ProvidedContext {
    appOrigin: string
  }
}
