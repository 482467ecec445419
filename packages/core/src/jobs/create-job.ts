import { FREE_PRESET, type OutputSettings } from '../encoding'
import { UserFacingError } from '../errors'
import { MAX_CLIP_COUNT } from '../media'
import { jobSchema, type Job } from './job'
import type { JobRequest } from './job-request'
import type { JobServices } from './job-services'
import { writeJobSubtitle } from './job-subtitle'
import { INITIAL_RUN_FIELDS } from './job-transitions'
import { normalizeOutputName, validateOutputName } from './output-name'

const MIN_CLIP_COUNT = 2

function usesPremiumOptions({ settings, forcesReencode }: JobRequest): boolean {
  const settingNames = Object.keys(FREE_PRESET) as (keyof OutputSettings)[]
  return forcesReencode || settingNames.some((name) => settings[name] !== FREE_PRESET[name])
}

/** Returns why `request` is refused, in the user's words, or null when it is accepted. */
function validateRequest(request: JobRequest, isPremium: boolean): string | null {
  const inputCount = request.inputs.length
  if (request.type === 'burn' && (inputCount !== 1 || !request.subtitle)) {
    return 'Pick one video and one subtitle file.'
  }
  if (request.type === 'merge' && (inputCount < MIN_CLIP_COUNT || inputCount > MAX_CLIP_COUNT)) {
    return `A join takes ${MIN_CLIP_COUNT} to ${MAX_CLIP_COUNT} clips.`
  }
  if (!isPremium && usesPremiumOptions(request)) return 'These output settings need Premium.'
  return validateOutputName(normalizeOutputName(request.name, request.settings.container))
}

/** Validates `request`, writes the files that its job needs, and returns the job as a draft. */
export async function createDraftJob(
  services: JobServices,
  request: JobRequest,
  { isPremium, date }: { isPremium: boolean; date: Date },
): Promise<Job> {
  const refusal = validateRequest(request, isPremium)
  if (refusal) throw new UserFacingError(refusal)

  const job: Job = {
    ...INITIAL_RUN_FIELDS,
    id: request.id,
    type: request.type,
    status: 'draft',
    name: normalizeOutputName(request.name, request.settings.container),
    inputs: request.inputs.map((input, order) => ({ ...input, order })),
    subtitle: null,
    style: request.subtitle?.style ?? null,
    settings: request.settings,
    frameSize: request.frameSize,
    forcesReencode: request.forcesReencode,
    outputDirectory: request.outputDirectory,
    createdAt: date.toISOString(),
    queuedAt: date.toISOString(),
  }
  const subtitle = request.subtitle && (await writeJobSubtitle(services, job, request.subtitle))
  // A job that the schema refuses would be stored, and then unreadable at the next launch.
  return jobSchema.parse({ ...job, subtitle })
}
