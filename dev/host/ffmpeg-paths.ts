import path from 'node:path'

/** `FFMPEG_PATH` selects the binary; ffprobe is taken from the same directory. */
export const FFMPEG_PATH = process.env.FFMPEG_PATH || 'ffmpeg'
export const FFPROBE_PATH = path.format({ ...path.parse(FFMPEG_PATH), base: '', name: 'ffprobe' })
