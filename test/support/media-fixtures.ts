import { execFileSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { FFMPEG_PATH } from '../../dev/host/ffmpeg-paths'

const GENERATOR_PATH = path.resolve(__dirname, '../fixtures/generate-media-fixtures.sh')
const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/media-fixtures')

/** Each combination of generator and FFmpeg binary has its own directory. */
const FIXTURE_DIRECTORY = path.join(
  CACHE_DIRECTORY,
  createHash('sha256')
    .update(fs.readFileSync(GENERATOR_PATH))
    .update(FFMPEG_PATH)
    .digest('hex')
    .slice(0, 12),
)

/** Generates the media fixtures unless they are cached. Test runners call it in global setup. */
export function generateMediaFixtures() {
  if (fs.existsSync(FIXTURE_DIRECTORY)) return
  const partialDirectory = `${FIXTURE_DIRECTORY}.${process.pid}`
  execFileSync('bash', [GENERATOR_PATH, partialDirectory], {
    env: { ...process.env, FFMPEG: FFMPEG_PATH },
    stdio: 'inherit',
  })
  fs.renameSync(partialDirectory, FIXTURE_DIRECTORY)
}

export function getFixturePath(fileName: string) {
  return path.join(FIXTURE_DIRECTORY, fileName)
}

/** Describes a file on disk as a picker would. */
export function createPickedFile(filePath: string) {
  return {
    uri: pathToFileURL(filePath).href,
    name: path.basename(filePath),
    sizeBytes: fs.statSync(filePath).size,
  }
}
