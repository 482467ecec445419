import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { FREE_PRESET } from '@subweld/core/encoding'
import { DOCUMENTS_DIRECTORY_URI } from '@subweld/core/files'
import { jobSchema, serializeJobEntry, type Job, type SubtitleFile } from '@subweld/core/jobs'
import { importVideo, type MediaInput } from '@subweld/core/media'
import { DEFAULT_SUBTITLE_STYLE } from '@subweld/core/subtitle-rendering'
import { loadSubtitle } from '@subweld/core/subtitles'
import { getJobUris } from '../../packages/core/src/jobs/job-files'
import { writeJobSubtitle } from '../../packages/core/src/jobs/job-subtitle'
import { INITIAL_RUN_FIELDS } from '../../packages/core/src/jobs/job-transitions'
import type { HostServices } from '../host/host-services'

/** A stored job. By default, a succeeded burn of dolomites.mp4 whose output plays. */
interface JobSeed extends Partial<Job> {
  /** Sample names. More than one makes a merge. `{ sample, ...changes }` alters the stored input. */
  videos?: (string | ({ sample: string } & Partial<MediaInput>))[]
  subtitleChanges?: Partial<SubtitleFile>
  /** Defaults to the seed's index, so that the jobs are listed in the order given. */
  minutesAgo?: number
  logLines?: string[]
}

const RUN_DURATION_MS = 21_000

export function createJobSeeder(services: HostServices, samplesDirectory: string) {
  const { fileStore } = services
  const inputsBySample = new Map<string, MediaInput>()

  function pickSample(name: string) {
    const filePath = path.join(samplesDirectory, name)
    return { uri: pathToFileURL(filePath).href, name, sizeBytes: fs.statSync(filePath).size }
  }

  async function createInputs(videos: NonNullable<JobSeed['videos']>): Promise<MediaInput[]> {
    const inputs: MediaInput[] = []
    for (const video of videos) {
      const { sample, ...changes } = typeof video === 'string' ? { sample: video } : video
      const input = inputsBySample.get(sample) ?? (await importVideo(services, pickSample(sample)))
      inputsBySample.set(sample, input)
      inputs.push({ ...input, id: services.createId(), order: inputs.length, ...changes })
    }
    return inputs
  }

  async function createSubtitle(job: Job): Promise<SubtitleFile> {
    const document = await loadSubtitle(services, pickSample('english.srt'), {})
    const request = { document, style: job.style, offsetMs: 0, importedFonts: [] }
    return writeJobSubtitle(services, job, request)
  }

  async function createOutput(name: string, video: MediaInput) {
    const outputFileName = `${name}.mp4`
    const outputUri = `${DOCUMENTS_DIRECTORY_URI}/${outputFileName}`
    await fileStore.copy(video.uri, outputUri)
    return { outputUri, outputFileName, outputBytes: video.sizeBytes, progress: 1, speed: 1.4 }
  }

  async function seedJob(seed: JobSeed, index: number): Promise<Job> {
    const { videos = ['dolomites.mp4'], subtitleChanges, minutesAgo = index, logLines } = seed
    const { id = services.createId(), status = 'succeeded' } = seed
    const inputs = await createInputs(videos)
    const [video] = inputs
    if (!video) throw new Error('seed.videos must name at least one sample.')
    const isBurn = inputs.length === 1
    const name = seed.name ?? (isBurn ? `${path.parse(video.name).name}_sub` : 'joined')
    const finishedAtMs = Date.now() - minutesAgo * 60_000
    const createdAt = new Date(finishedAtMs - RUN_DURATION_MS).toISOString()
    const isFinished = status !== 'queued' && status !== 'running'

    const job = jobSchema.parse({
      ...INITIAL_RUN_FIELDS,
      id,
      type: isBurn ? 'burn' : 'merge',
      status,
      name,
      inputs,
      subtitle: null,
      style: isBurn ? DEFAULT_SUBTITLE_STYLE : null,
      settings: FREE_PRESET,
      frameSize: null,
      forcesReencode: false,
      outputDirectory: null,
      createdAt,
      queuedAt: createdAt,
      startedAt: status === 'queued' ? null : createdAt,
      finishedAt: isFinished ? new Date(finishedAtMs).toISOString() : null,
      ...(status === 'succeeded' ? await createOutput(name, video) : {}),
      ...seed,
    })
    if (isBurn && !job.subtitle)
      job.subtitle = { ...(await createSubtitle(job)), ...subtitleChanges }
    if (logLines) await fileStore.write(getJobUris(id).logUri, logLines.join('\n'))
    await services.storage.setItem(...serializeJobEntry(job))
    return job
  }

  /** Stores jobs for the app to find at its next launch, and returns them in the order given. */
  return async function seedJobs(seeds: readonly JobSeed[]): Promise<Job[]> {
    const jobs: Job[] = []
    for (const [index, seed] of seeds.entries()) jobs.push(await seedJob(seed, index))
    return jobs
  }
}
