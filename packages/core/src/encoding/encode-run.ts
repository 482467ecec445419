import type { Services } from '../services'
import type { EncodePlan } from './encode-plan'
import type { CommandContext } from './engine-command'
import type { ProgressTracker } from './progress-tracker'
import type { WorkDirectory } from './work-directory'

export type EncodeServices = Pick<
  Services,
  'appVersion' | 'createEncoder' | 'createId' | 'fileStore'
>

/** What the steps of one encode share. */
export interface EncodeRun extends CommandContext {
  services: EncodeServices
  plan: EncodePlan
  directory: WorkDirectory
  progress: ProgressTracker
}
