import type { Services } from '../services'

export type JobServices = Pick<
  Services,
  | 'appVersion'
  | 'backgroundExecution'
  | 'createEncoder'
  | 'createId'
  | 'fileStore'
  | 'frameExtractor'
  | 'getCurrentDate'
  | 'storage'
>
