import { UserFacingError } from '../errors'

export interface PickedFile {
  uri: string
  /** Display name, with its extension. */
  name: string
  sizeBytes: number
}

export interface PickedDirectory {
  uri: string
  name: string
}

export type VideoSource = 'files' | 'library'

/** The OS refused access. The user can allow it in system settings. */
export class AccessDeniedError extends UserFacingError {}

/** The system pickers. A dismissed picker resolves to an empty list or null. */
export interface FilePicker {
  /**
   * Each result stays readable across launches: it is a granted external URI, or a copy in
   * `INPUTS_DIRECTORY_URI`. Rejects with `AccessDeniedError` when the OS refuses access.
   */
  pickVideos(options: { source: VideoSource; allowsMultiple: boolean }): Promise<PickedFile[]>
  /** The result is readable until the app closes. */
  pickSubtitle(): Promise<PickedFile | null>
  /** The results are readable until the app closes. */
  pickFonts(): Promise<PickedFile[]>
  /** The result stays writable across launches. */
  pickDirectory(): Promise<PickedDirectory | null>
}
