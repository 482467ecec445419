import type { EncodeProgress, encodeVideo } from '@subweld/core/encoding'

export const OUTPUT_CONTENT = 'complete video'

interface ScriptedRun {
  jobId: string
  options: Parameters<typeof encodeVideo>[2]
  isActive: boolean
  report(progress: Partial<EncodeProgress>): void
  succeed(): void
  fail(error: Error): void
}

/**
 * Stands in for `encodeVideo` in tests of the queue alone. A run writes one segment, then waits
 * until it is aborted or the test ends it, unless `succeedsAtOnce` is set.
 */
export function createScriptedPipeline({ succeedsAtOnce }: { succeedsAtOnce: boolean }) {
  const runs: ScriptedRun[] = []

  const encode: typeof encodeVideo = async ({ fileStore }, _request, options) => {
    const { workDirectoryUri, signal, onProgress } = options
    const segmentUri = `${workDirectoryUri}/segment.mp4`
    const outputUri = `${workDirectoryUri}/output.mp4`
    await fileStore.write(segmentUri, 'segment')

    await new Promise<void>((resolve, reject) => {
      const run: ScriptedRun = {
        jobId: workDirectoryUri.split('/').at(-2)!,
        options,
        isActive: true,
        report: (progress) =>
          onProgress({
            processedMs: 0,
            totalMs: 20_000,
            resumedMs: 0,
            retainedMs: 0,
            projectedSizeBytes: null,
            ...progress,
          }),
        succeed() {
          run.isActive = false
          resolve()
        },
        fail(error) {
          run.isActive = false
          reject(error)
        },
      }
      runs.push(run)
      const abort = () => run.fail(new Error('The encode was aborted.'))
      signal.addEventListener('abort', abort)
      if (signal.aborted) abort()
      if (succeedsAtOnce) run.succeed()
    })

    await fileStore.write(outputUri, OUTPUT_CONTENT)
    await fileStore.delete(segmentUri)
    return { outputUri, sizeBytes: OUTPUT_CONTENT.length }
  }

  return { encodeVideo: encode, runs }
}
