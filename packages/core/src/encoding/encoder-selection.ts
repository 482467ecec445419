import type { FileStore } from '../services'
import type { EncodePlan } from './encode-plan'
import { runCommand, type CommandContext } from './engine-command'
import { buildTrialArguments } from './segment-arguments'
import { readSegmentHeader } from './verification'
import { getSoftwareEncoderName } from './video-codec-arguments'

const TRIAL_FRAME_COUNT = 10

/**
 * Returns the phone's hardware encoder for HEVC if it can encode a few frames of the output's size
 * and rate, and the software encoder otherwise. x265 is many times slower on a phone.
 */
export async function selectVideoEncoder(
  context: CommandContext,
  fileStore: FileStore,
  plan: EncodePlan,
  trialUri: string,
): Promise<string> {
  const { encoder } = context
  const hardwareName = encoder.hardwareHevcEncoderName
  const encodesHevc = plan.output.videoMode === 'encode' && plan.output.videoCodec === 'hevc'
  if (!hardwareName || !encodesHevc) return getSoftwareEncoderName(plan)

  try {
    const args = buildTrialArguments(plan, hardwareName, TRIAL_FRAME_COUNT)
    const { status } = await runCommand(context, args, trialUri)
    // Some encoders report success after they drop frames or omit the parameter sets.
    const header = status === 'succeeded' ? await readSegmentHeader(encoder, trialUri) : null
    const isUsable = header?.frameCount === TRIAL_FRAME_COUNT && header.parameterSetHash !== ''
    return isUsable ? hardwareName : getSoftwareEncoderName(plan)
  } finally {
    await fileStore.delete(trialUri)
  }
}
