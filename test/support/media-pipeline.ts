import fs from 'node:fs'
import path from 'node:path'
import {
  describeOutput,
  encodeVideo,
  type EncodeProgress,
  type EncodeRequest,
  type OutputSettings,
} from '@subweld/core/encoding'
import { JOBS_DIRECTORY_URI } from '@subweld/core/files'
import { probeVideo, type MediaInput } from '@subweld/core/media'
import type { Encoder } from '@subweld/core/services'
import { DEFAULT_SUBTITLE_STYLE, prepareSubtitleTrack } from '@subweld/core/subtitle-rendering'
import { loadSubtitle } from '@subweld/core/subtitles'
import { resolveHostPath } from '../../dev/host/host-paths'
import { createHostServices } from '../../dev/host/host-services'
import { createFakeEngine } from '../encoder.fake'
import { createPickedFile, getFixturePath } from './media-fixtures'
import { createOutputRequest } from './media-input-factory'
import { createTemporaryDirectory } from './temporary-directory'

const JOB_DIRECTORY_URI = `${JOBS_DIRECTORY_URI}/job`
const WORK_DIRECTORY_URI = `${JOB_DIRECTORY_URI}/work`
const ENCODE_DIRECTORY_URI = `${WORK_DIRECTORY_URI}/encode`

type RunOptions = Partial<Omit<EncodeRequest, 'settings'>> &
  Partial<Parameters<typeof encodeVideo>[2]> & { settings?: Partial<OutputSettings> }

/** A name without an extension is an MP4 fixture. An absolute path is kept. */
function resolveFilePath(name: string) {
  if (path.isAbsolute(name)) return name
  return getFixturePath(path.extname(name) ? name : `${name}.mp4`)
}

/** Copies a fixture to where a test may change or delete it. */
export function copyFixture(name: string, copyName = path.basename(resolveFilePath(name))) {
  const copyPath = path.join(createTemporaryDirectory(), copyName)
  fs.copyFileSync(resolveFilePath(name), copyPath)
  return copyPath
}

/** Returns `encoder` with each command passed through `replace`. */
export function replaceArguments(encoder: Encoder, replace: (args: string[]) => string[]): Encoder {
  return { ...encoder, run: (args, ...listeners) => encoder.run(replace([...args]), ...listeners) }
}

/**
 * Runs the core pipeline on real FFmpeg, in a data directory that lasts for the current test.
 * `wrapEncoder` changes the real encoder's behaviour.
 */
export function createPipeline({
  wrapEncoder = (encoder: Encoder) => encoder,
  dataDirectory = createTemporaryDirectory(),
} = {}) {
  const hostServices = createHostServices(dataDirectory)
  const engine = createFakeEngine(() => wrapEncoder(hostServices.createEncoder()))
  const services = { ...hostServices, createEncoder: engine.createEncoder }
  const getPath = (uri: string) => resolveHostPath(dataDirectory, uri)
  const probe = (name: string) => probeVideo(services, createPickedFile(resolveFilePath(name)))

  /** Probes each distinct name once. */
  async function probeAll(names: string[]) {
    const inputs = new Map<string, MediaInput>()
    for (const name of new Set(names)) inputs.set(name, await probe(name))
    return names.map((name) => inputs.get(name)!)
  }

  function createRequest(type: EncodeRequest['type'], inputs: MediaInput[], options: RunOptions) {
    const request = createOutputRequest(type, inputs, options.settings)
    return { ...request, subtitleTrack: null, ...options, settings: request.settings }
  }

  async function encode(
    type: EncodeRequest['type'],
    inputs: MediaInput[],
    options: RunOptions = {},
  ) {
    const request = createRequest(type, inputs, options)
    const logLines: string[] = []
    const progressReports: EncodeProgress[] = []
    const { outputUri, sizeBytes } = await encodeVideo(services, request, {
      workDirectoryUri: WORK_DIRECTORY_URI,
      signal: new AbortController().signal,
      onProgress: (progress) => progressReports.push(progress),
      onLogLine: (line) => logLines.push(line),
      ...options,
    })
    const outputPath = getPath(outputUri)
    return { outputPath, sizeBytes, logLines, progressReports, output: describeOutput(request) }
  }

  /** Prepares large subtitles, so that their color survives at the fixtures' size. */
  async function prepareTrack(
    video: MediaInput,
    subtitleName = 'cue_300ms_to_800ms.srt',
    options: RunOptions = {},
  ) {
    return prepareSubtitleTrack(services, {
      document: await loadSubtitle(services, createPickedFile(resolveFilePath(subtitleName))),
      style: { ...DEFAULT_SUBTITLE_STYLE, sizePt: 96, outlineWidth: 0 },
      offsetMs: 0,
      importedFonts: [],
      video,
      frameSize: describeOutput(createRequest('burn', [video], options)),
      directoryUri: `${JOB_DIRECTORY_URI}/track`,
    })
  }

  return {
    engine,
    services,
    getPath,
    probe,
    probeAll,
    prepareTrack,
    encode,
    merge: async (names: string[], options?: RunOptions) =>
      encode('merge', await probeAll(names), options),
    async burn(name: string, options: RunOptions & { subtitleName?: string } = {}) {
      const video = await probe(name)
      const subtitleTrack = await prepareTrack(video, options.subtitleName, options)
      return encode('burn', [video], { ...options, subtitleTrack })
    },
    countEncodedSegments: () =>
      engine.commands.filter((args) => /segment-\d+\.mp4$/.test(args.at(-1)!)).length,
    getWorkFilePath: (fileName: string) => getPath(`${ENCODE_DIRECTORY_URI}/${fileName}`),
    /** The video and audio files in the work directory. */
    listWorkFiles() {
      const directory = getPath(ENCODE_DIRECTORY_URI)
      const names = fs.existsSync(directory) ? fs.readdirSync(directory) : []
      return names.filter((name) => !name.endsWith('.txt')).sort()
    },
  }
}
