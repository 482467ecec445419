import type { Font } from '../fonts'
import type { FileCleaner } from './file-cleaner'
import type { JobLock } from './job-lock'
import type { JobRepository } from './job-repository'
import type { JobServices } from './job-services'
import type { JobStore } from './job-store'

/** What the parts of one queue share. */
export interface JobContext {
  services: JobServices
  repository: JobRepository
  jobStore: JobStore
  fileCleaner: FileCleaner
  getImportedFonts(): readonly Font[]
  /** Every change to a job holds its lock. A run holds it from start to end. */
  withJobLock: JobLock
}
