import type { Encoder, EncoderProgress, EncoderResult } from '@subweld/core/services'

/** Paces the real FFmpeg, so that a state that lasts a moment can be examined. */
interface EncoderControl {
  /** Reads inputs at `speed` times real time. */
  limitSpeed(speed: number): void
  /** The next video command to reach `processedMs` of output stays there until released or cancelled. */
  holdAt(processedMs: number): void
  /** Resolves once a command has reached the time given to `holdAt`. */
  waitUntilHeld(): Promise<void>
  /** Ends the hold. With `result`, the held command reports that in place of its own result. */
  release(result?: EncoderResult): void
  /** Keeps every probe waiting, until the returned function is called. */
  holdProbes(): () => void
  getRunningCommandCount(): number
}

function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => {}
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}

type Hold = ReturnType<typeof createDeferred<EncoderResult | undefined>> & { processedMs: number }

export function createControlledEncoders(createEncoder: () => Encoder) {
  let speedArgs: string[] = []
  let hold: Hold | null = null
  let holdArrival = createDeferred<void>()
  let probeHold = Promise.resolve()
  let runningCommandCount = 0

  const control: EncoderControl = {
    limitSpeed(speed) {
      speedArgs = ['-readrate', String(speed)]
    },
    holdAt(processedMs) {
      hold = { ...createDeferred(), processedMs }
      holdArrival = createDeferred()
    },
    waitUntilHeld: () => holdArrival.promise,
    release(result) {
      hold?.resolve(result)
      hold = null
    },
    holdProbes() {
      const { promise, resolve } = createDeferred<void>()
      probeHold = promise
      return resolve
    },
    getRunningCommandCount: () => runningCommandCount,
  }

  function createControlledEncoder(): Encoder {
    const encoder = createEncoder()
    let reachedHold: Hold | null = null
    return {
      ...encoder,
      probe: (uri, args) => probeHold.then(() => encoder.probe(uri, args)),
      async run(args, onProgress, onLogLine) {
        const isAudioCommand = args.includes('-c:a')
        function reportProgress(progress: EncoderProgress) {
          if (reachedHold) return
          if (!isAudioCommand && hold && progress.processedMs >= hold.processedMs) {
            reachedHold = hold
            holdArrival.resolve()
          }
          onProgress?.(reachedHold ? rewindProgress(progress, reachedHold.processedMs) : progress)
        }
        runningCommandCount += 1
        try {
          const pacedArgs = args.flatMap((arg) => (arg === '-i' ? [...speedArgs, arg] : arg))
          const result = await encoder.run(pacedArgs, reportProgress, onLogLine)
          const replacement = await reachedHold?.promise
          replacement?.logLines.forEach((line) => onLogLine?.(line))
          return replacement ?? result
        } finally {
          runningCommandCount -= 1
          reachedHold = null
        }
      },
      cancel() {
        encoder.cancel()
        if (reachedHold) control.release({ status: 'cancelled', logLines: [] })
      },
    }
  }

  return { control, createEncoder: createControlledEncoder }
}

function rewindProgress(progress: EncoderProgress, processedMs: number): EncoderProgress {
  const fraction = processedMs / progress.processedMs
  return {
    processedMs,
    frameCount: Math.round(progress.frameCount * fraction),
    sizeBytes: Math.round(progress.sizeBytes * fraction),
  }
}
