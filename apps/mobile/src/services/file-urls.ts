import { isAppUri, parseAppUri } from '@subweld/core/files'
import { FileAccess } from '../../modules/file-access'

let areaUrls: ReturnType<typeof FileAccess.prepareAppDirectories> | undefined

/** Also encodes `!'*~`, with which Android cannot find the MIME type of a URL. */
function encodeUrlSegment(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  )
}

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content:')
}

/**
 * Returns the `file:` or `content:` URL that Expo's libraries take. The names are encoded here
 * because expo-file-system leaves characters such as `[` as they are, which Android then rejects.
 */
export function resolveUrl(uri: string): string {
  if (!isAppUri(uri)) return uri.startsWith('bookmark:') ? FileAccess.resolveBookmark(uri) : uri
  const { area, segments } = parseAppUri(uri)
  areaUrls ??= FileAccess.prepareAppDirectories()
  return [areaUrls[area].replace(/\/$/, ''), ...segments.map(encodeUrlSegment)].join('/')
}

/** Returns the absolute path of any URI but a `content:` one, which has none. */
export function resolveFilePath(uri: string): string {
  return decodeURIComponent(resolveUrl(uri).slice('file://'.length))
}

export function convertPathToUrl(path: string): string {
  return `file://${path.split('/').map(encodeUrlSegment).join('/')}`
}
