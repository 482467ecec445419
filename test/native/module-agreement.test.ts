import fs from 'node:fs'
import { describe, expect, test } from 'vitest'
import {
  MODULE_PACKAGES,
  MODULES_DIRECTORY,
  readDeclarations,
  readNativeDefinitions,
  readNativeSources,
} from './native-sources'

test('every local module package is checked', () => {
  expect(fs.readdirSync(MODULES_DIRECTORY)).toEqual(MODULE_PACKAGES)
})

describe.each(MODULE_PACKAGES)('%s', (packageName) => {
  test.each(['android', 'ios'])('defines on %s what TypeScript declares', (platform) => {
    const declarations = readDeclarations(packageName, platform)

    expect(declarations).not.toEqual({})
    expect(readNativeDefinitions(packageName, platform)).toEqual(declarations)
  })

  test.each(['android', 'ios'])('sends on %s exactly the declared events', (platform) => {
    const source = readNativeSources(packageName, platform).join('\n')
    const sentEvents = [...source.matchAll(/sendEvent\(\s*"(\w+)"/g)].map((match) => match[1])

    const modules = Object.values(readDeclarations(packageName, platform))
    expect(new Set(sentEvents)).toEqual(new Set(modules.flatMap(({ events }) => events)))
  })
})
