import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import type { JobRequest } from '@subweld/core/jobs'
import { describe, expect, test } from 'vitest'
import { analyzeAudio, analyzeVideo, readFrameHashes } from '../support/media-analysis'
import { createFixtureRequest } from '../support/media-job-requests'
import { launchMediaQueue } from '../support/media-queue'
import { createTemporaryDirectory } from '../support/temporary-directory'

const FAULT_PROCESS_PATH = path.join(__dirname, 'fault-process.ts')

async function runJobUntilKilled(type: string, stage: string) {
  const [dataDirectory, outputDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()]
  const args = ['--import', 'tsx', FAULT_PROCESS_PATH, type, stage, dataDirectory, outputDirectory]
  const child = spawn(process.execPath, args, { detached: true, stdio: 'inherit' })
  await once(child, 'exit')
  expect(child.signalCode).toBe('SIGKILL')
  return { dataDirectory, outputDirectory }
}

async function analyzeOutput(filePath: string) {
  const [frameHashes, video, audio] = await Promise.all([
    readFrameHashes(filePath),
    analyzeVideo(filePath),
    analyzeAudio(filePath),
  ])
  return { frameHashes, video, audio }
}

async function runUninterruptedJob(type: JobRequest['type']) {
  const app = await launchMediaQueue(createTemporaryDirectory())
  const job = await app.runJob(await createFixtureRequest(app.services, type))
  const output = await analyzeOutput(app.getPath(job.outputUri))
  return { output, segmentCount: app.countSegmentCommands() }
}

describe.each(['burn', 'merge'] as const)('a %s', (type) => {
  let uninterruptedRun: ReturnType<typeof runUninterruptedJob> | undefined

  test.each([
    { stage: 'segment', completeSegmentCount: 2 },
    { stage: 'between segments', completeSegmentCount: 2 },
    { stage: 'mux', completeSegmentCount: Infinity },
    { stage: 'verify', completeSegmentCount: Infinity },
    { stage: 'copy', completeSegmentCount: Infinity },
  ])('killed at $stage resumes to the same video', async ({ stage, completeSegmentCount }) => {
    const expected = await (uninterruptedRun ??= runUninterruptedJob(type))
    const { dataDirectory, outputDirectory } = await runJobUntilKilled(type, stage)
    expect(fs.readdirSync(outputDirectory).filter((name) => !name.startsWith('.'))).toEqual([])

    const app = await launchMediaQueue(dataDirectory)
    const { jobs } = app.queue.store.getState()
    expect(jobs).toMatchObject([{ errorKind: 'engine', errorMessage: 'Interrupted; tap Retry' }])
    expect(fs.readdirSync(outputDirectory)).toEqual([])
    const job = await app.retryJob(jobs[0].id)

    expect(fs.readdirSync(outputDirectory)).toEqual(['holiday.mp4'])
    expect(await analyzeOutput(app.getPath(job.outputUri))).toEqual(expected.output)
    expect(app.countSegmentCommands()).toBe(
      Math.max(expected.segmentCount - completeSegmentCount, 0),
    )
  })
})
