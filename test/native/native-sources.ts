import fs from 'node:fs'
import path from 'node:path'
import ts from 'typescript'

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile')
export const MODULES_DIRECTORY = path.join(APP_DIRECTORY, 'modules')
export const MODULE_PACKAGES = ['file-access', 'media-encoder', 'store-billing']

type Platform = 'android' | 'ios'

const matchAll = (text: string, pattern: RegExp) => [...text.matchAll(pattern)]
const describeFunction = (name: string, isAsync: boolean, parameterNames: string[]) =>
  `${isAsync ? 'async ' : ''}${name}(${parameterNames.join(', ')})`

/** Returns the text of each Kotlin or Swift file of a package. */
export function readNativeSources(packageName: string, platform: Platform) {
  const directory = path.join(MODULES_DIRECTORY, packageName, platform)
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(kt|swift)$/.test(name))
    .map((name) => fs.readFileSync(path.join(directory, name), 'utf8'))
}

/** Returns the functions and events of each Expo module that a package defines natively. */
export function readNativeDefinitions(packageName: string, platform: Platform) {
  return Object.fromEntries(
    readNativeSources(packageName, platform).flatMap((source) => {
      const moduleName = /\bName\("(\w+)"\)/.exec(source)?.[1]
      if (!moduleName) return []
      // A closure lists its parameters on its first line: `a: T ->` in Kotlin, `(a: T)` in Swift.
      const functions = matchAll(source, /\b(Async)?Function\("(\w+)"\)([^{]*\{.*)/g).map(
        ([, asyncPrefix, name, firstLine]) => {
          const parameterNames = matchAll(firstLine.split('->')[0], /(\w+): (?!Promise)/g)
          return describeFunction(
            name,
            Boolean(asyncPrefix),
            parameterNames.map((match) => match[1]),
          )
        },
      )
      const eventList = /\bEvents\((.*)\)/.exec(source)?.[1] ?? ''
      const events = matchAll(eventList, /"(\w+)"/g).map((match) => match[1])
      return [[moduleName, { functions: functions.sort(), events: events.sort() }]]
    }),
  )
}

function isAvailable(method: ts.MethodDeclaration, platform: Platform) {
  const platformTag = ts.getJSDocTags(method).find((tag) => tag.tagName.text === 'platform')
  return !platformTag || platformTag.comment === platform
}

/** Returns the same for the TypeScript declarations, without methods tagged for another platform. */
export function readDeclarations(packageName: string, platform: Platform) {
  const text = fs.readFileSync(path.join(MODULES_DIRECTORY, packageName, 'index.ts'), 'utf8')
  const { statements } = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true)
  const findDeclaration = (name?: string) => statements.find((node) => node.name?.text === name)

  return Object.fromEntries(
    matchAll(text, /requireNativeModule<(\w+)>\('(\w+)'\)/g).map(([, className, moduleName]) => {
      const { members, heritageClauses } = findDeclaration(className)
      const functions = members
        .filter((method) => isAvailable(method, platform))
        .map(({ name, type, parameters }) =>
          describeFunction(
            name.text,
            type.getText().startsWith('Promise<'),
            parameters.map((parameter) => parameter.name.text),
          ),
        )
      const eventsTypeName = heritageClauses[0].types[0].typeArguments?.[0].getText()
      const eventMembers = eventsTypeName ? findDeclaration(eventsTypeName).type.members : []
      const events = eventMembers.map((member) => member.name.text)
      return [moduleName, { functions: functions.sort(), events: events.sort() }]
    }),
  )
}
