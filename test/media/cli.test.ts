import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { pathToFileURL } from 'node:url'
import { expect, onTestFinished, test, vi } from 'vitest'
import { findColor, probeFile, readFrame, runFfmpeg } from '../support/media-analysis'
import { getFixturePath } from '../support/media-fixtures'
import { CAPTION_COLOR, CAPTION_SRT } from '../support/media-job-requests'
import { createTemporaryDirectory } from '../support/temporary-directory'

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
const BURN_ARGUMENTS = ['burn', 'clip.mp4', 'talk.srt', '--output', 'out/result.mp4']
const QUEUE_OPTIONS = ['--data-directory', 'data', '--segment-duration', '1']

/** A working directory with a clip and subtitles, and a temporary directory of its own. */
function createWorkspace() {
  const [directory, temporaryDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()]
  const getPath = (relativePath: string) => path.join(directory, relativePath)
  fs.copyFileSync(getFixturePath('baseline.mp4'), getPath('clip.mp4'))
  fs.writeFileSync(getPath('talk.srt'), CAPTION_SRT)
  fs.writeFileSync(getPath('broken.srt'), CAPTION_SRT.replace('-->', '->'))

  function startProcess(command: string, args: string[]) {
    const env = { ...process.env, TMPDIR: temporaryDirectory }
    const child = spawn(command, args, { cwd: directory, env })
    let stderr = ''
    child.stderr.on('data', (chunk) => (stderr += chunk))
    const result = Promise.all([text(child.stdout), once(child, 'close')]).then(([stdout]) => ({
      stdout,
      stderr,
      exitCode: child.exitCode,
    }))
    return { child, result }
  }
  const startCli = (...args: string[]) =>
    startProcess(process.execPath, [path.join(ROOT_DIRECTORY, 'dev/cli/launch.cjs'), ...args])
  const runCli = (...args: string[]) => startCli(...args).result
  /** Replaces the clip with one that takes many segments. */
  function lengthenClip() {
    const loopArguments = ['-stream_loop', '9', '-i', getFixturePath('audio_none.mp4')]
    return runFfmpeg([...loopArguments, '-c', 'copy', getPath('clip.mp4')])
  }
  return { getPath, lengthenClip, runCli, startCli, startProcess, temporaryDirectory }
}

test('--help lists the commands', async () => {
  const { stdout, exitCode } = await createWorkspace().runCli('--help')

  expect(stdout).toMatch(/validate.*burn.*merge.*retry/s)
  expect(exitCode).toBe(0)
})

test('validate prints one JSON line for each file, in order', async () => {
  const { runCli } = createWorkspace()

  const { stdout, exitCode } = await runCli('validate', 'broken.srt', 'missing.srt', 'talk.srt')

  const reports = stdout.trim().split('\n')
  expect(reports.map((line) => JSON.parse(line))).toMatchObject([
    { file: 'broken.srt', valid: false, problems: [{ lineNumber: 2, code: 'bad_timestamp' }] },
    { file: 'missing.srt', valid: false, error: expect.stringContaining('can’t be opened') },
    { file: 'talk.srt', format: 'srt', encoding: 'utf-8', cueCount: 1, valid: true, problems: [] },
  ])
  expect(exitCode).toBe(1)
})

test('through npm, a relative path resolves against the caller’s directory', async () => {
  const { startProcess } = createWorkspace()
  const args = ['--prefix', ROOT_DIRECTORY, 'run', '--silent', 'cli', '--', 'validate', 'talk.srt']

  const { stdout, exitCode } = await startProcess('npm', args).result

  expect(JSON.parse(stdout)).toMatchObject({ valid: true })
  expect(exitCode).toBe(0)
})

test('burn draws the caption in the given colour, during its cue only', async () => {
  const { getPath, runCli } = createWorkspace()

  await runCli(...BURN_ARGUMENTS, '--font-size', '72', '--color', '#ffff00')

  const countCaptionPixels = async (timeSeconds: number) =>
    findColor(await readFrame(getPath('out/result.mp4'), timeSeconds), CAPTION_COLOR, 70).count
  expect(await countCaptionPixels(1.5)).toBeGreaterThan(50)
  expect(await countCaptionPixels(0.5)).toBe(0)
})

test('burn prints the job on stdout and its progress on stderr', async () => {
  const { getPath, runCli } = createWorkspace()

  const { stdout, stderr, exitCode } = await runCli(...BURN_ARGUMENTS)

  expect(JSON.parse(stdout)).toMatchObject({
    type: 'burn',
    status: 'succeeded',
    inputIds: [expect.any(String)],
    subtitleId: expect.any(String),
    styleId: expect.any(String),
    outputUri: pathToFileURL(getPath('out/result.mp4')).href,
    outputBytes: fs.statSync(getPath('out/result.mp4')).size,
    progress: 1,
    errorKind: null,
    log: expect.arrayContaining([expect.stringContaining('libx264')]),
  })
  expect(stderr).toContain('100%')
  expect(exitCode).toBe(0)
})

test('burn warns when no cue falls inside the video', async () => {
  const { runCli } = createWorkspace()

  const { stderr, exitCode } = await runCli(...BURN_ARGUMENTS, '--offset-ms', '60000')

  expect(stderr).toContain('warning: No subtitles are visible')
  expect(exitCode).toBe(0)
})

test('without --data-directory, the output is all that a job leaves', async () => {
  const { getPath, runCli, temporaryDirectory } = createWorkspace()

  await runCli(...BURN_ARGUMENTS)

  expect(fs.readdirSync(temporaryDirectory)).toEqual([])
  expect(fs.readdirSync(getPath('out'))).toEqual(['result.mp4'])
})

test('Ctrl-C before the job starts leaves no temporary directory', async () => {
  const { getPath, runCli, temporaryDirectory } = createWorkspace()
  fs.writeFileSync(getPath('ffprobe'), '#!/bin/sh\nkill -INT $PPID\n', { mode: 0o755 })
  vi.stubEnv('FFMPEG_PATH', getPath('ffmpeg'))
  onTestFinished(() => void vi.unstubAllEnvs())

  const { exitCode } = await runCli(...BURN_ARGUMENTS)

  expect(exitCode).toBe(1)
  expect(fs.readdirSync(temporaryDirectory)).toEqual([])
})

test('an output path that names the input does not overwrite it', async () => {
  const { getPath, runCli } = createWorkspace()

  const { stdout } = await runCli('burn', 'clip.mp4', 'talk.srt', '--output', 'clip.mp4')

  expect(JSON.parse(stdout).outputFileName).toBe('clip (2).mp4')
  expect(fs.readFileSync(getPath('clip.mp4'))).toEqual(
    fs.readFileSync(getFixturePath('baseline.mp4')),
  )
})

test.each([
  ['clip.mp4', 'broken.srt', 'subtitle', 'Line 2 of broken.srt'],
  ['talk.srt', 'talk.srt', 'media', 'not a video'],
  ['missing.mp4', 'talk.srt', 'media', 'File moved or deleted'],
])('burn of %s and %s fails with a %s error', async (video, subtitle, errorKind, message) => {
  const { getPath, runCli } = createWorkspace()

  const { stdout, exitCode } = await runCli('burn', video, subtitle, '--output', 'result.mp4')

  const errorMessage = expect.stringContaining(message)
  expect(JSON.parse(stdout)).toMatchObject({ status: 'failed', errorKind, errorMessage })
  expect(exitCode).toBe(1)
  expect(fs.existsSync(getPath('result.mp4'))).toBe(false)
})

test.each([
  ['--crf', '40', '16 to 32'],
  ['--color', 'yellow', '#RRGGBB'],
  ['--container', 'mkv', 'must end in .mkv'],
])('refuses %s %s', async (option, value, expectedMessage) => {
  const result = await createWorkspace().runCli(...BURN_ARGUMENTS, option, value)

  expect(result).toEqual({
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
    exitCode: 1,
  })
})

test('merge copies matching clips', async () => {
  const { getPath, runCli } = createWorkspace()

  const { stdout } = await runCli('merge', 'clip.mp4', 'clip.mp4', '--output', 'result.mp4')

  expect(JSON.parse(stdout).log.join('\n')).toContain('Video: stream copy')
  expect((await probeFile(getPath('result.mp4'))).durationSeconds).toBeCloseTo(4, 1)
})

test('merge applies the output settings', async () => {
  const { getPath, runCli } = createWorkspace()
  const options = ['--reencode', '--video-codec', 'hevc', '--crf', '30', '--output', 'result.mkv']

  const { stdout } = await runCli('merge', 'clip.mp4', 'clip.mp4', ...options)

  expect(JSON.parse(stdout).settings).toMatchObject({ container: 'mkv', crf: 30 })
  expect((await probeFile(getPath('result.mkv'))).video.codec_name).toBe('hevc')
})

test.each(['SIGINT', 'SIGKILL'] as const)(
  'after %s, retry resumes and writes to the original output path',
  async (signal) => {
    const { getPath, lengthenClip, runCli, startCli } = createWorkspace()
    await lengthenClip()
    const { child, result } = startCli(...BURN_ARGUMENTS, ...QUEUE_OPTIONS)
    child.stderr.on('data', (chunk) => /encoding [1-9]\d%/.test(chunk) && child.kill(signal))
    expect((await result).exitCode).not.toBe(0)

    const { stdout, stderr, exitCode } = await runCli('retry', ...QUEUE_OPTIONS)

    expect(JSON.parse(stdout).outputUri).toBe(pathToFileURL(getPath('out/result.mp4')).href)
    expect(stderr).toMatch(/saving 100%.*resuming from \d+%/)
    expect((await probeFile(getPath('out/result.mp4'))).video.nb_frames).toBe('600')
    expect(exitCode).toBe(0)
  },
)

test('a second process is refused the data directory, and the first job succeeds', async () => {
  const { lengthenClip, runCli, startCli } = createWorkspace()
  await lengthenClip()
  const { child, result } = startCli(...BURN_ARGUMENTS, ...QUEUE_OPTIONS)
  await once(child.stderr, 'data')
  // Suspended, so that it cannot finish before the second process starts.
  child.kill('SIGSTOP')

  const secondResult = await runCli('retry', ...QUEUE_OPTIONS).finally(() => child.kill('SIGCONT'))

  expect(secondResult).toMatchObject({
    stderr: expect.stringContaining('in use by another process'),
    exitCode: 1,
  })
  expect((await result).exitCode).toBe(0)
})

test('retry says when there is no failed job', async () => {
  const { runCli, temporaryDirectory } = createWorkspace()

  const { stderr, exitCode } = await runCli('retry', '--data-directory', temporaryDirectory)

  expect(stderr).toContain('no failed or interrupted job')
  expect(exitCode).toBe(1)
})
