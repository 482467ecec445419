import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { FFMPEG_PATH, FFPROBE_PATH } from '../../dev/host/ffmpeg-paths'

const execute = promisify(execFile)
const ANALYSIS_SAMPLE_RATE = 48_000
/** Fixtures beep at an amplitude of 0.5, and a downmix lowers that. */
const BEEP_THRESHOLD = 0.08

export type Rgb = [number, number, number]

export interface Frame {
  width: number
  height: number
  /** RGB, 3 bytes a pixel. */
  data: Buffer
}

export async function runFfmpeg(args: string[]) {
  const { stdout, stderr } = await execute(
    FFMPEG_PATH,
    ['-nostdin', '-v', 'error', '-y', ...args],
    {
      encoding: 'buffer',
      maxBuffer: Infinity,
    },
  )
  return { output: stdout, errorText: stderr.toString() }
}

async function runFfprobe(filePath: string, args: string[]) {
  const { stdout } = await execute(
    FFPROBE_PATH,
    ['-v', 'error', '-of', 'json', ...args, filePath],
    {
      maxBuffer: Infinity,
    },
  )
  return JSON.parse(stdout)
}

/** Returns ffprobe's description of a file, with its first video and audio streams. */
export async function probeFile(filePath: string) {
  const { format, streams } = await runFfprobe(filePath, ['-show_format', '-show_streams'])
  const findStream = (type: string) =>
    streams.find((stream: { codec_type: string }) => stream.codec_type === type)
  return {
    format,
    streams,
    durationSeconds: Number(format.duration),
    video: findStream('video'),
    audio: findStream('audio'),
  }
}

/** Decodes the first frame at or after `timeSeconds`, rotated as a player shows it. */
export async function readFrame(filePath: string, timeSeconds = 0): Promise<Frame> {
  const { output } = await runFfmpeg([
    ...['-i', filePath, ...(timeSeconds > 0 ? ['-ss', `${timeSeconds}`] : []), '-frames:v', '1'],
    ...['-sws_flags', 'accurate_rnd+full_chroma_int', '-pix_fmt', 'rgb24'],
    ...['-c:v', 'ppm', '-f', 'image2pipe', '-'],
  ])
  const [header, width, height] = /^P6\s(\d+) (\d+)\s255\s/.exec(output.toString('latin1', 0, 32))!
  return { width: Number(width), height: Number(height), data: output.subarray(header.length) }
}

export function getPixel({ width, data }: Frame, x: number, y: number): Rgb {
  const offset = 3 * (Math.floor(y) * width + Math.floor(x))
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!]
}

/** Returns the largest difference between two colors in any channel. */
export function getColorDistance(first: Rgb, second: Rgb) {
  return Math.max(...first.map((value, index) => Math.abs(value - second[index]!)))
}

/** Returns the count and bounding box of the pixels within `tolerance` of `color`. */
export function findColor(frame: Frame, color: Rgb, tolerance = 40) {
  let [count, left, top, right, bottom] = [0, frame.width, frame.height, 0, 0]
  for (let y = 0; y < frame.height; y++) {
    for (let x = 0; x < frame.width; x++) {
      if (getColorDistance(getPixel(frame, x, y), color) > tolerance) continue
      count += 1
      left = Math.min(left, x)
      top = Math.min(top, y)
      right = Math.max(right, x + 1)
      bottom = Math.max(bottom, y + 1)
    }
  }
  return { count, left, top, width: right - left, height: bottom - top }
}

/** Returns the checksum of each decoded frame. */
export async function readFrameHashes(filePath: string) {
  const { output } = await runFfmpeg([
    ...['-i', filePath, '-map', '0:V:0', '-fps_mode', 'passthrough', '-f', 'framemd5', '-'],
  ])
  return [...output.toString().matchAll(/^0,.* (\w{32})$/gm)].map((match) => match[1]!)
}

/** Decodes the video, and returns its frame count, the time of each white flash, and any errors. */
export async function analyzeVideo(filePath: string) {
  const { output, errorText } = await runFfmpeg([
    ...['-i', filePath, '-map', '0:V:0', '-fps_mode', 'passthrough', '-enc_time_base', '1/90000'],
    ...['-vf', 'crop=8:8,signalstats,metadata=print:key=lavfi.signalstats.YAVG:file=-'],
    ...['-pix_fmt', 'yuv420p', '-f', 'null', '-'],
  ])
  const frames = [...output.toString().matchAll(/pts_time:(\S+)\s+\S+=([\d.]+)/g)].map((match) => ({
    timeSeconds: Number(match[1]),
    luma: Number(match[2]),
  }))
  // The centre of a fixture is green except during a flash, at any bit depth.
  const threshold = 1.3 * Math.min(...frames.map((frame) => frame.luma))
  const flashTimes = frames
    .filter((frame, index) => frame.luma > threshold && !(frames[index - 1]?.luma > threshold))
    .map((frame) => frame.timeSeconds)
  return { frameCount: frames.length, flashTimes, errorText }
}

function measureBeep(samples: Float32Array, startIndex: number) {
  // The middle of the 100 ms beep, clear of the encoder's ringing.
  const body = samples.subarray(startIndex + 960, startIndex + 3360)
  const cycleCount = body.filter((value, index) => value >= 0 && body[index - 1]! < 0).length
  return { frequency: (cycleCount * ANALYSIS_SAMPLE_RATE) / body.length, peak: Math.max(...body) }
}

/**
 * Decodes the left channel back to back from its first timestamp, ignoring the later ones as most
 * players do, and returns its end time, each beep, and any errors.
 */
export async function analyzeAudio(filePath: string) {
  const { output, errorText } = await runFfmpeg([
    ...['-i', filePath, '-map', '0:a:0'],
    // min_hard_comp is so large that only the first timestamp is honoured.
    ...['-af', 'aresample=async=1:min_hard_comp=1000:first_pts=0,pan=mono|c0=c0'],
    ...['-ar', `${ANALYSIS_SAMPLE_RATE}`, '-f', 'f32le', '-'],
  ])
  const samples = new Float32Array(new Uint8Array(output).buffer)
  const beeps = []
  let lastLoudIndex = -Infinity
  for (const [index, value] of samples.entries()) {
    if (Math.abs(value) < BEEP_THRESHOLD) continue
    if (index - lastLoudIndex > ANALYSIS_SAMPLE_RATE / 10) {
      beeps.push({ timeSeconds: index / ANALYSIS_SAMPLE_RATE, ...measureBeep(samples, index) })
    }
    lastLoudIndex = index
  }
  return { durationSeconds: samples.length / ANALYSIS_SAMPLE_RATE, beeps, errorText }
}
