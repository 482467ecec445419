const TIME_SLICE_MS = 25
const DEFAULT_BATCH_SIZE = 256

export interface SchedulerOptions {
  /** Receives a value from 0 to 1 each time the work yields. Short work never yields. */
  onProgress?: (progress: number) => void
  signal?: AbortSignal
}

export interface LoopOptions {
  /** The overall progress once this loop has ended. */
  endProgress: number
  /** The number of items between two reads of the clock. */
  batchSize?: number
}

export interface Scheduler {
  /** Like `Array.forEach`, but yields to the event loop. Rejects once the signal is aborted. */
  forEach<Item>(
    items: readonly Item[],
    options: LoopOptions,
    callback: (item: Item, index: number) => void,
  ): Promise<void>
}

/** Splits long loops into time slices, so that the UI keeps drawing on the same thread. */
export function createScheduler({ onProgress, signal }: SchedulerOptions = {}): Scheduler {
  let sliceStartMs = Date.now()
  let completedProgress = 0

  async function yieldToEventLoop(progress: number) {
    onProgress?.(progress)
    await new Promise((resolve) => setTimeout(resolve, 0))
    if (signal?.aborted) throw new Error('Subtitle validation was aborted through its signal.')
    sliceStartMs = Date.now()
  }

  return {
    async forEach(items, { endProgress, batchSize = DEFAULT_BATCH_SIZE }, callback) {
      const progressSpan = Math.max(0, endProgress - completedProgress)
      for (let batchStart = 0; batchStart < items.length; batchStart += batchSize) {
        if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
          await yieldToEventLoop(completedProgress + (progressSpan * batchStart) / items.length)
        }
        items
          .slice(batchStart, batchStart + batchSize)
          .forEach((item, offset) => callback(item, batchStart + offset))
      }
      completedProgress += progressSpan
    },
  }
}
