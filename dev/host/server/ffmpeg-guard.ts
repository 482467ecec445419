import fs from 'node:fs'
import path from 'node:path'
import * as allowlist from './ffmpeg-allowlist'
import { assertPathAllowed, ForbiddenError } from './path-guard'

const INPUT_FORMATS = [...allowlist.INPUT_FORMATS].join(',')

/** Stops a file that is really a playlist from making FFmpeg open the files or URLs in it. */
function getInputRestrictions(formats: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', formats]
}

/** Returns the ffprobe arguments to use, or throws if `args` names a file. */
export function guardProbeArguments(args: readonly string[]): string[] {
  for (let index = 0; index < args.length; index += 1) {
    const option = args[index]!
    if (allowlist.FLAG_OPTIONS.has(option)) continue
    assertListed(allowlist.VALUE_OPTIONS, option, 'option')
    index += 1
  }
  return [...getInputRestrictions(INPUT_FORMATS), ...args]
}

/** Returns the FFmpeg arguments to use, or throws if they could reach outside `dataDirectory`. */
export function guardRunArguments(dataDirectory: string, args: readonly string[]): string[] {
  const checkPath = (filePath: string) =>
    assertPathAllowed(dataDirectory, filePath.replace(/^file:/, ''))
  const remainingArgs = [...args]
  const guardedArgs: string[] = []
  let format: string | null = null

  while (remainingArgs.length > 0) {
    const argument = remainingArgs.shift()!
    const option = argument.split(':')[0]!
    if (!/^-./.test(argument)) {
      if (format !== 'null' || argument !== '-') checkPath(argument)
      format = null
      guardedArgs.push(argument)
      continue
    }
    if (allowlist.FLAG_OPTIONS.has(option)) {
      guardedArgs.push(argument)
      continue
    }

    const value = remainingArgs.shift() ?? ''
    if (option === '-i') {
      guardedArgs.push(...guardInput(value, format, checkPath))
      format = null
    } else if (option === '-f') {
      assertListed(allowlist.FORMATS, value, 'format')
      format = value
    } else {
      checkOption(option, value, checkPath)
    }
    guardedArgs.push(argument, value)
  }
  return guardedArgs
}

type CheckPath = (filePath: string) => void

/** Returns the options to put before the input. */
function guardInput(input: string, format: string | null, checkPath: CheckPath): string[] {
  if (format === 'lavfi') {
    checkFilterGraph(input, checkPath)
    return []
  }
  checkPath(input)
  if (format !== 'concat') return getInputRestrictions(INPUT_FORMATS)
  checkConcatList(input.replace(/^file:/, ''), checkPath)
  return getInputRestrictions(`concat,${INPUT_FORMATS}`)
}

function checkOption(option: string, value: string, checkPath: CheckPath): void {
  if (option === '-dump_attachment') return checkPath(value)
  if (allowlist.FILTER_OPTIONS.has(option)) return checkFilterGraph(value, checkPath)
  if (!allowlist.CODEC_PARAMETER_OPTIONS.has(option)) {
    return assertListed(allowlist.VALUE_OPTIONS, option, 'option')
  }
  for (const parameter of value.split(':')) {
    assertListed(allowlist.CODEC_PARAMETERS, parameter.split('=')[0]!, 'codec parameter')
  }
}

function checkFilterGraph(graph: string, checkPath: CheckPath): void {
  for (const { text, delimiter } of splitTokens(graph, '[],;')) {
    const isLabel = delimiter === ']' && /^[\w:]+$/.test(text)
    if (isLabel || text === '') continue
    const [name, optionText] = splitAtEqualsSign(text)
    const isFileFilter = allowlist.FILE_FILTERS.has(name)
    if (!isFileFilter) assertListed(allowlist.FILTERS, name, 'filter')

    for (const { text: filterOption } of splitTokens(optionText, ':')) {
      const [key, value] = /^\w+=/.test(filterOption)
        ? splitAtEqualsSign(filterOption)
        : ['', filterOption]
      // From FFmpeg 7, "/key=path" loads the value of any option from a file.
      const loadedPath = /^\/[\w.-]+\s*=(.*)/s.exec(filterOption)?.[1]
      if (loadedPath !== undefined) checkPath(loadedPath)
      else if (isFileFilter && !allowlist.NON_PATH_FILTER_OPTIONS.has(key)) checkPath(value)
    }
  }
}

function checkConcatList(listPath: string, checkPath: CheckPath): void {
  for (const line of fs.readFileSync(listPath, 'utf8').split(/[\0\r\n]/)) {
    const [directive, entry = ''] = splitTokens(line, ' \t')
      .map((token) => token.text)
      .filter(Boolean)
    if (directive === undefined || directive.startsWith('#')) continue
    if (directive !== 'file') assertListed(allowlist.CONCAT_DIRECTIVES, directive, 'directive')
    else if (/^(file:|\/)/.test(entry)) checkPath(entry)
    else checkPath(path.dirname(listPath) + path.sep + entry)
  }
}

/** Splits `text` and removes one level of FFmpeg's quoting: 'single quotes' and backslashes. */
function splitTokens(text: string, delimiters: string): { text: string; delimiter: string }[] {
  const tokens = []
  let token = ''
  for (const [match, quotedText, escapedCharacter] of text.matchAll(/'([^']*)'?|\\(.)|./gs)) {
    if (delimiters.includes(match)) {
      tokens.push({ text: token.trim(), delimiter: match })
      token = ''
    } else {
      token += quotedText ?? escapedCharacter ?? match
    }
  }
  return [...tokens, { text: token.trim(), delimiter: '' }]
}

function splitAtEqualsSign(text: string): [string, string] {
  const [key = '', ...valueParts] = text.split('=')
  return [key, valueParts.join('=')]
}

function assertListed(allowedNames: ReadonlySet<string>, name: string, kind: string): void {
  if (!allowedNames.has(name)) {
    throw new ForbiddenError(`The ${kind} "${name}" is not in dev/host/server/ffmpeg-allowlist.ts.`)
  }
}
