/** Hands a file to the rest of the phone. */
export interface FileExporter {
  /** Whether the user can reach app documents in a file browser: true on iOS, false on Android. */
  readonly canBrowseAppDocuments: boolean
  /** Opens the system file browser at the directory. Resolves to false where it cannot show it. */
  openDirectory(directoryUri: string): Promise<boolean>
  /** Opens the share sheet. `name` is the file name, with its extension. */
  shareFile(uri: string, name: string): Promise<void>
  /** Adds a video to the photo library. Rejects with `AccessDeniedError` without permission. */
  saveToPhotos(uri: string, name: string): Promise<void>
}
