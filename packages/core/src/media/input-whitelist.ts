import { mediaInputSchema } from './media-input'

/**
 * Precedes every user file. Without it, FFmpeg follows a playlist renamed to `.mp4` to the files
 * that it names. The `Encoder`, which knows the protocol of its paths, whitelists that.
 */
export const INPUT_WHITELIST_ARGUMENTS = [
  '-format_whitelist',
  mediaInputSchema.shape.demuxer.options.join(','),
]
