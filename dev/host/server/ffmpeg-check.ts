import { spawnSync } from 'node:child_process'
import { FFMPEG_PATH, FFPROBE_PATH } from '../ffmpeg-paths'

const INSTALL_HINT = 'install FFmpeg 5.1 or later with libass and libx264, or set FFMPEG_PATH.'

/** Returns one line that says what to install, or null when FFmpeg has what the app needs. */
export function findFfmpegProblem(): string | null {
  // stdout is null when the binary cannot be started.
  const readHelp = (binaryPath: string, topic: string) =>
    spawnSync(binaryPath, ['-hide_banner', '-help', topic], { encoding: 'utf8' }).stdout as
      string | null

  const filterHelp = readHelp(FFMPEG_PATH, 'filter=ass')
  if (filterHelp === null) return `FFmpeg was not found: ${INSTALL_HINT}`
  if (!filterHelp.includes('Filter ass')) return `FFmpeg has no "ass" filter: ${INSTALL_HINT}`
  if (!readHelp(FFMPEG_PATH, 'encoder=libx264')?.includes('Encoder libx264')) {
    return `FFmpeg has no libx264 encoder: ${INSTALL_HINT}`
  }
  if (!readHelp(FFPROBE_PATH, 'demuxer=mov')) return `ffprobe was not found: ${INSTALL_HINT}`
  return null
}
