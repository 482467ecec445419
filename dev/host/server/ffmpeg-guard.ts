import fs from 'node:fs'
import * as allowlist from './ffmpeg-allowlist'
import { assertPathAllowed, ForbiddenError } from './path-guard'

type CheckPath = (filePath: string) => void

interface Argument {
  /** Null for a positional argument, which FFmpeg takes as an output path. */
  option: string | null
  /** Null for a flag. */
  value: string | null
}

/** Returns the ffprobe arguments to use, or throws if `args` names a file. */
export function guardProbeArguments(args: readonly string[]): string[] {
  const guardedArgs: string[] = []
  let requestedFormats: string | null = null
  for (const { option, value } of parseArguments(args)) {
    if (option === null) throw new ForbiddenError(`The argument "${value}" is not an option.`)
    if (option === '-format_whitelist') {
      requestedFormats = value
    } else if (value === null) {
      guardedArgs.push(option)
    } else {
      assertListed(allowlist.VALUE_OPTIONS, option, 'option')
      guardedArgs.push(option, value)
    }
  }
  return [...buildInputRestrictions(requestedFormats), ...guardedArgs]
}

/** Returns the FFmpeg arguments to use, or throws if they could reach outside `dataDirectory`. */
export function guardRunArguments(dataDirectory: string, args: readonly string[]): string[] {
  const checkPath = (filePath: string) => assertPathAllowed(dataDirectory, filePath)
  const guardedArgs: string[] = []
  // These two apply to the next input or output only.
  let format: string | null = null
  let requestedFormats: string | null = null

  for (const { option, value } of parseArguments(args)) {
    if (option === '-format_whitelist') {
      requestedFormats = value
      continue
    }
    if (value === null) {
      // A flag opens no file.
    } else if (option === null) {
      if (format !== 'null' || value !== '-') checkPath(value)
    } else if (option === '-i' && format === 'lavfi') {
      checkFilterGraph(value, checkPath)
    } else if (option === '-i') {
      checkPath(value)
      if (format === 'concat') checkConcatList(value, checkPath)
      guardedArgs.push(...buildInputRestrictions(requestedFormats, format === 'concat'))
    } else if (option === '-f') {
      assertListed(allowlist.FORMATS, value, 'format')
      format = value
    } else {
      checkOption(removeStreamSpecifier(option), value, checkPath)
    }
    if (option === null || option === '-i') format = requestedFormats = null
    guardedArgs.push(...[option, value].filter((text) => text !== null))
  }
  return guardedArgs
}

function parseArguments(args: readonly string[]): Argument[] {
  const parsedArguments: Argument[] = []
  const iterator = args.values()
  for (const text of iterator) {
    if (!/^-./.test(text)) {
      parsedArguments.push({ option: null, value: text })
    } else {
      const isFlag = allowlist.FLAG_OPTIONS.has(removeStreamSpecifier(text))
      parsedArguments.push({ option: text, value: isFlag ? null : (iterator.next().value ?? '') })
    }
  }
  return parsedArguments
}

function removeStreamSpecifier(option: string): string {
  return option.replace(/:.*/s, '')
}

/** Stops a file that is really a playlist from making FFmpeg open the files or URLs in it. */
function buildInputRestrictions(requestedFormats: string | null, isConcatList = false): string[] {
  const formats = [...allowlist.INPUT_FORMATS, ...(isConcatList ? ['concat'] : [])].filter(
    (format) => requestedFormats?.split(',').includes(format) ?? true,
  )
  return ['-protocol_whitelist', 'file', '-format_whitelist', formats.join(',') || 'none']
}

function checkOption(option: string, value: string, checkPath: CheckPath): void {
  if (option === '-dump_attachment') return checkPath(value)
  if (allowlist.FILTER_OPTIONS.has(option)) return checkFilterGraph(value, checkPath)
  if (!allowlist.CODEC_PARAMETER_OPTIONS.has(option)) {
    return assertListed(allowlist.VALUE_OPTIONS, option, 'option')
  }
  for (const parameter of value.split(':')) {
    assertListed(allowlist.CODEC_PARAMETERS, splitAtEqualsSign(parameter)[0], 'codec parameter')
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
    else checkPath(entry)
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
