// Version 1.6 has its own types, but its addon crashes Node 20 on load.
declare module 'fs-native-extensions' {
  /** Takes an exclusive advisory lock. Returns false if another file descriptor holds one. */
  export function tryLock(fileDescriptor: number): boolean
}
