/** Reads still frames with the OS decoders. */
export interface FrameExtractor {
  /** Writes an upright JPEG of the frame at `timeMs`. Rejects when the OS cannot read the video. */
  extractFrame(videoUri: string, timeMs: number, outputAppUri: string): Promise<void>
}
