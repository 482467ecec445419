export interface EncoderProgress {
  /** Output time written so far. Never negative. */
  processedMs: number
  /** Video frames written so far. */
  frameCount: number
  /** Output bytes written so far. */
  sizeBytes: number
}

export interface EncoderResult {
  /** `interrupted`: the engine was stopped by something other than `cancel`. */
  status: 'succeeded' | 'failed' | 'cancelled' | 'interrupted'
  logLines: string[]
}

export interface ProbeResult {
  isSuccessful: boolean
  /** ffprobe's report, without log messages. */
  output: string
}

/**
 * FFmpeg and ffprobe. Its only fonts are the bundled ones and those in
 * `IMPORTED_FONTS_DIRECTORY_URI`, and its only protocols are those of `resolvePath`.
 */
export interface Encoder {
  /** Hardware HEVC encoder to try on this platform, such as `hevc_mediacodec`. */
  readonly hardwareHevcEncoderName: string | null
  /**
   * Returns the path by which the engine opens `uri`. For an app URI it is a stable absolute path.
   * For an external URI it is valid for one open, so resolve again for each use, and use it only
   * after `-i` or in a `file` line of a concat list.
   */
  resolvePath(uri: string): Promise<string>
  /** Runs ffprobe with `args` on `uri`. Probes may overlap each other and a `run`. */
  probe(uri: string, args: readonly string[]): Promise<ProbeResult>
  /** Runs FFmpeg with `args`. An instance runs one command at a time. */
  run(
    args: readonly string[],
    onProgress?: (progress: EncoderProgress) => void,
    onLogLine?: (line: string) => void,
  ): Promise<EncoderResult>
  /** Stops the current `run`, which then resolves as `cancelled`. No effect when idle. */
  cancel(): void
}
