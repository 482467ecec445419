import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

// Exports both production bundles, and fails if one holds code that must not ship.

const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile')
const EXPO_CLI_PATH = require.resolve('expo/bin/cli')
const PLATFORMS = ['android', 'ios']

/** A source map lists each module by its path from the repository's root. */
const ENTRY_MODULE = '/apps/mobile/index.tsx'
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test)\/|\/node_modules\/react-native-web\//

function exportBundles(outputDirectory: string): void {
  const args = [
    ...['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ]
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_ENTITLEMENT_SERVER_URL: 'https://entitlement.example',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  })
}

function listModules(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform)
  return fs
    .readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const sourceMap = fs.readFileSync(path.join(bundleDirectory, name), 'utf8')
      return (JSON.parse(sourceMap) as { sources: string[] }).sources
    })
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'subweld-bundles-'))
try {
  exportBundles(outputDirectory)
  for (const platform of PLATFORMS) {
    const modules = listModules(outputDirectory, platform)
    // Without this, a change in how paths are written would make the check pass on anything.
    if (!modules.includes(ENTRY_MODULE)) {
      throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}.`)
    }
    const forbiddenModules = modules.filter((module) => FORBIDDEN_MODULE_PATTERN.test(module))
    console.log(`${platform}: ${modules.length} modules, ${forbiddenModules.length} forbidden`)
    for (const module of forbiddenModules) console.error(`  ${module}`)
    if (forbiddenModules.length > 0) process.exitCode = 1
  }
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true })
}
