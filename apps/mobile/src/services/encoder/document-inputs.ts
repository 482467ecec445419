/**
 * Android documents have no path, so FFmpeg reads them through its `fd:` protocol. FFmpegKit's own
 * `saf:` protocol crashes the process inside a concat list (arthenica/ffmpeg-kit#847), and reads
 * an unrelated descriptor when a document cannot be opened.
 */
const DOCUMENT_PATH_PREFIX = 'document:'
const CONCAT_ENTRY_PATTERN = /^file '(document:[^']+)'$/

export interface DocumentAccess {
  openFileDescriptor(uri: string): Promise<number>
  closeFileDescriptor(descriptor: number): Promise<void>
  readTextFile(path: string): Promise<string>
  writeTextFile(path: string, text: string): Promise<void>
}

/** Returns a placeholder for `contentUri`, to follow `-i` or to appear in a concat list. */
export function createDocumentPath(contentUri: string): string {
  return DOCUMENT_PATH_PREFIX + encodeURIComponent(contentUri).replaceAll("'", '%27')
}

/**
 * Calls `execute` with `args` in which each placeholder is an open descriptor. Every occurrence
 * gets its own, since descriptors that are duplicated share their offset.
 */
export async function runWithOpenDocuments<T>(
  access: DocumentAccess,
  args: readonly string[],
  execute: (args: string[]) => Promise<T>,
): Promise<T> {
  const descriptors: number[] = []

  async function openDocument(documentPath: string): Promise<number> {
    const uri = decodeURIComponent(documentPath.slice(DOCUMENT_PATH_PREFIX.length))
    const descriptor = await access.openFileDescriptor(uri)
    descriptors.push(descriptor)
    return descriptor
  }

  async function resolveConcatList(listPath: string): Promise<string[]> {
    const list = await access.readTextFile(listPath)
    if (!list.includes(DOCUMENT_PATH_PREFIX)) return ['-i', listPath]
    const lines: string[] = []
    for (const line of list.split('\n')) {
      const documentPath = CONCAT_ENTRY_PATTERN.exec(line)?.[1]
      if (documentPath) lines.push("file 'fd:'", `option fd ${await openDocument(documentPath)}`)
      else lines.push(line)
    }
    const resolvedListPath = `${listPath}.resolved`
    await access.writeTextFile(resolvedListPath, lines.join('\n'))
    return ['-protocol_whitelist', 'file,fd', '-i', resolvedListPath]
  }

  async function resolveInput(path: string, format: string | null): Promise<string[]> {
    if (format === 'concat') return resolveConcatList(path)
    if (!path.startsWith(DOCUMENT_PATH_PREFIX)) return ['-i', path]
    return ['-fd', String(await openDocument(path)), '-i', 'fd:']
  }

  try {
    const resolvedArgs: string[] = []
    let inputFormat: string | null = null
    for (const [index, argument] of args.entries()) {
      const previousArgument = args[index - 1]
      if (previousArgument === '-f') inputFormat = argument
      if (previousArgument === '-i') {
        resolvedArgs.push(...(await resolveInput(argument, inputFormat)))
        inputFormat = null
      } else if (argument !== '-i') {
        resolvedArgs.push(argument)
      }
    }
    return await execute(resolvedArgs)
  } finally {
    await Promise.allSettled(
      descriptors.map((descriptor) => access.closeFileDescriptor(descriptor)),
    )
  }
}
