import { expect, test } from 'vitest'
import { runAutolinking } from './autolinking'
import { MODULE_PACKAGES, readNativeSources } from './native-sources'

const androidModules = runAutolinking('resolve', 'android').modules
const appleModules = runAutolinking('resolve', 'apple').modules

const findPackage = (modules, name) => modules.find(({ packageName }) => packageName === name)

test.each(MODULE_PACKAGES)('Gradle links every Kotlin module class of %s', (packageName) => {
  const classNames = readNativeSources(packageName, 'android').flatMap((source) => {
    const className = /^class (\w+) : Module\(\)/m.exec(source)?.[1]
    return className ? [`${/^package (.+)/m.exec(source)[1]}.${className}`] : []
  })

  const { modules } = findPackage(androidModules, packageName).projects[0]
  expect(modules.map(({ classifier }) => classifier).sort()).toEqual(classNames.sort())
})

test.each(MODULE_PACKAGES)('CocoaPods links every Swift module class of %s', (packageName) => {
  const classNames = readNativeSources(packageName, 'ios').flatMap(
    (source) => /^public (?:final )?class (\w+): Module\b/m.exec(source)?.[1] ?? [],
  )

  const { modules } = findPackage(appleModules, packageName)
  expect(modules.map((module) => module.class).sort()).toEqual(classNames.sort())
})
