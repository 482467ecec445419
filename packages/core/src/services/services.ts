import type { BackgroundExecution } from './background-execution'
import type { Billing } from './billing'
import type { Device } from './device'
import type { Encoder } from './encoder'
import type { FileExporter } from './file-exporter'
import type { FilePicker } from './file-picker'
import type { FileStore } from './file-store'
import type { FrameExtractor } from './frame-extractor'
import type { KeyValueStorage } from './key-value-storage'
import type { Notifier } from './notifier'

/** Everything that touches the phone. An entry point creates it and passes it in. */
export interface Services {
  appVersion: string
  createEncoder(): Encoder
  /** Returns a new UUID. */
  createId(): string
  getCurrentDate(): Date
  backgroundExecution: BackgroundExecution
  billing: Billing
  device: Device
  fileExporter: FileExporter
  filePicker: FilePicker
  fileStore: FileStore
  frameExtractor: FrameExtractor
  notifier: Notifier
  storage: KeyValueStorage
}
