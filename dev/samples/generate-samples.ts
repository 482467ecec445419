import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { FFMPEG_PATH } from '../host/ffmpeg-paths'
import { getPosterName, SAMPLE_VIDEOS, type SampleVideo } from './catalog'
import { buildLandscapeScript, buildSkyFilter, LOOP_SECONDS } from './landscape'

const FRAME_RATE = 30
/** The motion is slow, so drawing every other frame looks the same and takes half the time. */
const DRAWING_RATE = 15

/** Named after a hash of the files in this directory, so an edit regenerates the samples. */
export const SAMPLES_DIRECTORY = path.resolve(__dirname, '../../.cache/samples', hashSources())

/** Writes the sample videos, their posters and the sample subtitles, unless they are cached. */
export async function generateSamples(): Promise<void> {
  if (fs.existsSync(SAMPLES_DIRECTORY)) return
  const partialDirectory = `${SAMPLES_DIRECTORY}.${process.pid}`
  fs.cpSync(path.join(__dirname, 'subtitles'), partialDirectory, { recursive: true })
  try {
    await Promise.all(SAMPLE_VIDEOS.map((video) => generateVideo(video, partialDirectory)))
    // Another process may have finished first.
    if (!fs.existsSync(SAMPLES_DIRECTORY)) fs.renameSync(partialDirectory, SAMPLES_DIRECTORY)
  } finally {
    fs.rmSync(partialDirectory, { recursive: true, force: true })
  }
}

/** Encodes one loop of the scene, then repeats it by stream copy under the soundtrack. */
async function generateVideo(video: SampleVideo, directory: string): Promise<void> {
  const runFfmpeg = (...argumentGroups: string[][]) =>
    promisify(execFile)(FFMPEG_PATH, ['-v', 'error', ...argumentGroups.flat()], { cwd: directory })
  const scriptName = `${video.name}.ass`
  const loopName = `${video.name}.loop.mp4`
  const { width, height } = video.frameSize
  fs.writeFileSync(path.join(directory, scriptName), buildLandscapeScript(video, video.frameSize))

  const filters = [
    `color=size=16x${height}:rate=${DRAWING_RATE},trim=end_frame=1`,
    buildSkyFilter(video.palette),
    `scale=${width}:${height},setsar=1,format=yuv420p`,
    'loop=loop=-1:size=1,setpts=N',
    `ass=${scriptName},fps=${FRAME_RATE}`,
  ]
  await runFfmpeg(
    ['-filter_complex', filters.join(','), '-r', `${FRAME_RATE}`, '-t', `${LOOP_SECONDS}`],
    ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '20', '-bf', '0', '-g', '60'],
    // Both the scale filter and the ass filter convert RGB with the BT.601 matrix.
    ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'bt709', loopName],
  )
  await runFfmpeg(
    ['-stream_loop', `${video.durationSeconds / LOOP_SECONDS - 1}`, '-i', loopName],
    ['-f', 'lavfi', '-i', buildSoundtrackFilter(video)],
    ['-c:a', 'aac', '-aac_coder', 'fast', '-ar', '48000', '-ac', '2'],
    ['-c:v', 'copy', '-movflags', '+faststart', video.name],
    ['-frames:v', '1', '-vf', 'scale=320:-2', '-q:v', '3', getPosterName(video.name)],
  )
  for (const name of [scriptName, loopName]) fs.rmSync(path.join(directory, name))
}

/** A major chord whose notes swell at different rates. */
function buildSoundtrackFilter({ pitchHz, durationSeconds }: SampleVideo): string {
  const notes = [1, 1.25, 1.5, 2].map(
    (ratio, index) => `sin(2*PI*${pitchHz * ratio}*t)*(1.2+sin(t*${0.5 + index * 0.3}))`,
  )
  return [
    `aevalsrc=0.02*(${notes.join('+')}):sample_rate=8000:duration=${durationSeconds}`,
    'afade=type=in:duration=0.5',
    `afade=type=out:duration=0.5:start_time=${durationSeconds - 0.5}`,
  ].join(',')
}

function hashSources(): string {
  const hash = createHash('sha256')
  for (const name of fs.readdirSync(__dirname, { recursive: true, encoding: 'utf8' }).sort()) {
    const filePath = path.join(__dirname, name)
    if (fs.statSync(filePath).isFile()) hash.update(fs.readFileSync(filePath))
  }
  return hash.digest('hex').slice(0, 12)
}
