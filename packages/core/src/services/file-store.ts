export interface FileInfo {
  sizeBytes: number
  /** Null where the document provider does not report it. */
  modifiedAtMs: number | null
}

export interface DirectoryEntry {
  name: string
  uri: string
}

/**
 * The app's files and the external files that the user granted. A parameter named `appUri` takes
 * only an app URI (see `files/app-uri.ts`); one named `uri` also takes an external URI.
 */
export interface FileStore {
  /** Resolves to null when the file is missing or can no longer be read. */
  getInfo(uri: string): Promise<FileInfo | null>
  readBytes(uri: string): Promise<Uint8Array>
  readText(appUri: string): Promise<string>
  /** Creates parent directories and replaces an existing file. Text is written as UTF-8. */
  write(appUri: string, content: string | Uint8Array): Promise<void>
  /** Creates parent directories. No effect when the directory exists. */
  createDirectory(appUri: string): Promise<void>
  /** Renames atomically. Creates parent directories and replaces an existing file. */
  move(sourceAppUri: string, destinationAppUri: string): Promise<void>
  /** Creates parent directories and replaces an existing file. */
  copy(sourceUri: string, destinationAppUri: string): Promise<void>
  /** Deletes a file, or an app directory with its contents. No effect when it is missing. */
  delete(uri: string): Promise<void>
  /** Resolves to null when the directory is missing or can no longer be read. */
  listDirectory(uri: string): Promise<DirectoryEntry[] | null>
  /** Total size of the files below a directory; 0 when it is missing. */
  getDirectorySize(appUri: string): Promise<number>
  /** Free space on the volume of the app's container. */
  getFreeBytes(): Promise<number>

  /** Copies into a user-chosen directory and returns the new URI. Rejects if `name` exists. */
  copyToDirectory(sourceAppUri: string, directoryUri: string, name: string): Promise<string>
  /** Renames a file in a user-chosen directory and returns its new URI. Never replaces a file. */
  rename(uri: string, name: string): Promise<string>
  /** External files and directories for which the app holds a persistent access grant. */
  listGrantedUris(): Promise<string[]>
  /** Gives up the persistent access grant, if any, without changing the file. */
  releaseGrant(uri: string): Promise<void>

  /** Returns the URI by which an image view, the player or expo-font loads the file. */
  getViewUri(uri: string): string
}
