import type { FileChoice } from './phone-controls'
import type { Session } from './session'

/** From Home, fills in New burn job. */
export async function pickBurnInputs(
  { tap, chooseFiles }: Session,
  video: FileChoice = 'dolomites.mp4',
  subtitle: FileChoice = 'english.srt',
): Promise<void> {
  await tap('Burn subtitles')
  await tap('Pick video')
  await tap('Files')
  await chooseFiles(video)
  await tap('Pick subtitles')
  await chooseFiles(subtitle)
}

/** From Home, opens Join videos and its file chooser. */
export async function openClipChooser({ tap }: Session): Promise<void> {
  await tap('Join videos')
  await tap('Add clips')
  await tap('Files')
}
