/**
 * Files that the app owns are addressed as `app://AREA/PATH`, which a `FileStore` resolves against
 * the current container. Stored URIs therefore stay valid when iOS moves the container. PATH is
 * not percent-encoded. Any other URI is external, and opaque to core.
 */
const APP_URI_PREFIX = 'app://'

/** Finished videos. The Files app shows this area on iOS. */
export const DOCUMENTS_DIRECTORY_URI = `${APP_URI_PREFIX}documents`
/** Everything else: hidden from the user, excluded from backups, never evicted by the OS. */
export const PRIVATE_DIRECTORY_URI = `${APP_URI_PREFIX}private`

/** Copies of picked videos, where the picker cannot grant access to the original. */
export const INPUTS_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/inputs`
export const THUMBNAILS_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/thumbnails`
/** One subdirectory for each job id. */
export const JOBS_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/jobs`
export const IMPORTED_FONTS_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/fonts`
/** Previews and files being shared. Emptied at launch. */
export const TEMPORARY_DIRECTORY_URI = `${PRIVATE_DIRECTORY_URI}/temporary`

export function isAppUri(uri: string): boolean {
  return uri.startsWith(APP_URI_PREFIX)
}

/** Splits an app URI into its area and path segments. Throws if it could leave its area. */
export function parseAppUri(uri: string): { area: 'documents' | 'private'; segments: string[] } {
  const [area, ...segments] = uri.slice(APP_URI_PREFIX.length).split('/')
  const hasUnsafeSegment = segments.some((segment) => /^\.{0,2}$|\\/.test(segment))
  if (!isAppUri(uri) || (area !== 'documents' && area !== 'private') || hasUnsafeSegment) {
    throw new Error(`uri must be inside app://documents or app://private, received "${uri}".`)
  }
  return { area, segments }
}
