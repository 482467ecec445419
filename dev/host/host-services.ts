import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import type { Services } from '@subweld/core/services'
import mobilePackage from '../../apps/mobile/package.json'
import { createHostEncoder } from './host-encoder'
import { createHostFileStore } from './host-file-store'
import { createHostStorage } from './host-storage'

export type HostServices = Omit<
  Services,
  'billing' | 'device' | 'fileExporter' | 'filePicker' | 'notifier'
>

/** The services that the core pipeline needs, over this computer's FFmpeg and disk. */
export function createHostServices(dataDirectory: string): HostServices {
  fs.mkdirSync(dataDirectory, { recursive: true })
  return {
    appVersion: mobilePackage.version,
    createEncoder: () => createHostEncoder(dataDirectory),
    createId: randomUUID,
    getCurrentDate: () => new Date(),
    fileStore: createHostFileStore(dataDirectory),
    storage: createHostStorage(dataDirectory),
    frameExtractor: {
      extractFrame: () => Promise.reject(new Error('The host has no OS frame extractor.')),
    },
    // A desktop process is never suspended.
    backgroundExecution: {
      start: async () => ({ canContinueInBackground: true }),
      update: () => {},
      stop: async () => {},
      addExpirationListener: () => () => {},
    },
  }
}
