import {
  AUDIO_BITRATES_KBPS,
  CONTAINERS,
  FREE_PRESET,
  MAX_CRF,
  MAX_HEIGHTS,
  MIN_CRF,
  VIDEO_CODECS,
  type OutputSettings,
} from '@subweld/core/encoding'
import { STYLE_LIMITS, type SubtitleStyle } from '@subweld/core/subtitle-rendering'
import { InvalidOptionArgumentError, Option, type createCommand } from 'commander'

/** commander 7 exports the name `Command` as a type that its own subcommands do not satisfy. */
type Command = ReturnType<typeof createCommand>

const SEGMENT_DURATION_LIMITS = { min: 1, max: 60 }
const OFFSET_LIMITS_MS = { min: -600_000, max: 600_000 }

export interface QueueOptions {
  dataDirectory?: string
  segmentDuration?: number
}

export interface OutputOptions extends Omit<OutputSettings, 'container'> {
  output: string
  container?: OutputSettings['container']
}

export interface SubtitleOptions {
  font?: string
  fontSize?: number
  color?: string
  outlineColor?: string
  outlineWidth?: number
  margin?: number
  position?: SubtitleStyle['position']
  offsetMs: number
  encoding?: string
}

function createIntegerOption(flags: string, help: string, limits: { min: number; max: number }) {
  const range = `${limits.min} to ${limits.max}`
  return new Option(flags, `${help}: ${range}`).argParser((text) => {
    const value = Number(text)
    if (/^-?\d+$/.test(text) && value >= limits.min && value <= limits.max) return value
    throw new InvalidOptionArgumentError(`Expected an integer from ${range}.`)
  })
}

/** Unlike `Option.choices`, keeps numbers as numbers. */
function createChoiceOption(flags: string, help: string, choices: readonly (string | number)[]) {
  return new Option(flags, `${help}: ${choices.join(', ')}`).argParser((text) => {
    const choice = choices.find((value) => String(value) === text)
    if (choice !== undefined) return choice
    throw new InvalidOptionArgumentError(`Expected one of ${choices.join(', ')}.`)
  })
}

function parseColor(text: string): string {
  if (/^#[0-9a-f]{6}$/i.test(text)) return text.toUpperCase()
  throw new InvalidOptionArgumentError('Expected #RRGGBB.')
}

export function addQueueOptions(command: Command, { requiresDataDirectory = false } = {}) {
  const help = 'where jobs and their segments are kept, for retry'
  command
    .addOption(
      new Option('--data-directory <directory>', help).makeOptionMandatory(requiresDataDirectory),
    )
    .addOption(
      createIntegerOption(
        '--segment-duration <seconds>',
        'longest segment',
        SEGMENT_DURATION_LIMITS,
      ),
    )
}

export function addOutputOptions(command: Command) {
  const { maxHeight, crf, audioKbps, videoCodec } = FREE_PRESET
  command.requiredOption('--output <file>', 'the video to write; an existing file is kept')
  for (const option of [
    createChoiceOption('--max-height <pixels>', 'short side cap', MAX_HEIGHTS).default(maxHeight),
    createIntegerOption('--crf <n>', 'quality', { min: MIN_CRF, max: MAX_CRF }).default(crf),
    createChoiceOption('--audio-kbps <n>', 'AAC bitrate', AUDIO_BITRATES_KBPS).default(audioKbps),
    createChoiceOption('--video-codec <name>', 'codec', VIDEO_CODECS).default(videoCodec),
    createChoiceOption('--container <name>', 'by default, the extension of --output', CONTAINERS),
  ]) {
    command.addOption(option)
  }
}

export function addSubtitleOptions(command: Command) {
  const { sizePt, outlineWidth, marginV } = STYLE_LIMITS
  for (const option of [
    new Option('--font <family>', 'SRT font, one of the bundled families'),
    createIntegerOption('--font-size <n>', 'SRT text size', sizePt),
    new Option('--color <#RRGGBB>', 'SRT text color').argParser(parseColor),
    new Option('--outline-color <#RRGGBB>', 'SRT outline color').argParser(parseColor),
    createIntegerOption('--outline-width <n>', 'SRT outline width', outlineWidth),
    createIntegerOption('--margin <n>', 'SRT margin', marginV),
    createChoiceOption('--position <name>', 'SRT position', ['bottom', 'middle', 'top']),
    createIntegerOption('--offset-ms <n>', 'shift every cue', OFFSET_LIMITS_MS).default(0),
    new Option('--encoding <label>', 'decode with this encoding, such as windows-1252'),
  ]) {
    command.addOption(option)
  }
}
