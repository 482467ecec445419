import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { isAppUri, parseAppUri } from '@subweld/core/files'

/** Returns the path on this computer of an app URI or a `file:` URL. */
export function resolveHostPath(dataDirectory: string, uri: string): string {
  if (!isAppUri(uri)) return fileURLToPath(uri)
  const { area, segments } = parseAppUri(uri)
  return path.resolve(dataDirectory, area, ...segments)
}
