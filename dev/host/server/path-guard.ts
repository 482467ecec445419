import path from 'node:path'
import { resolveHostPath } from '../host-paths'
import { DEVICE_DIRECTORY_NAME } from './host-api'

/** The rest of the data directory, such as the fontconfig file, belongs to the server. */
const ACCESSIBLE_DIRECTORY_NAMES = ['documents', 'private', DEVICE_DIRECTORY_NAME]

export class ForbiddenError extends Error {
  readonly statusCode = 403
}

export function assertPathAllowed(dataDirectory: string, filePath: string): void {
  const isInside = ACCESSIBLE_DIRECTORY_NAMES.some((name) =>
    (path.resolve(filePath) + path.sep).startsWith(path.resolve(dataDirectory, name) + path.sep),
  )
  // FFmpeg would read the start of a relative path, such as "concat:", as a protocol.
  if (!path.isAbsolute(filePath) || !isInside) {
    throw new ForbiddenError(`The path "${filePath}" is outside the data directory.`)
  }
}

/** Returns the path of `uri`, or throws if it is outside the data directory. */
export function resolveAllowedPath(dataDirectory: string, uri: string): string {
  let filePath: string
  try {
    filePath = path.resolve(resolveHostPath(dataDirectory, uri))
  } catch (cause) {
    throw new ForbiddenError(`The URI "${uri}" is outside the data directory.`, { cause })
  }
  assertPathAllowed(dataDirectory, filePath)
  return filePath
}
