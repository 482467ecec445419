import {
  createPreviewRenderer,
  type PreviewRequest,
  type PreviewServices,
  type PreviewSource,
} from './preview-renderer'

export type PreviewResult = { request: PreviewRequest } & (
  { status: 'ready'; imageUri: string } | { status: 'failed'; error: unknown }
)

export interface SubtitlePreview {
  /**
   * Draws `request` after the drawing in progress. A newer request replaces one that is waiting, so
   * the picture follows a slider while it moves, and ends on the last value.
   */
  update(request: PreviewRequest): void
  /** Stops drawing and deletes the images. */
  dispose(): Promise<void>
}

export function createSubtitlePreview(
  services: PreviewServices,
  source: PreviewSource,
  onResult: (result: PreviewResult) => void,
): SubtitlePreview {
  const renderer = createPreviewRenderer(services, source)
  let waitingRequest: PreviewRequest | null = null
  let lastTask = Promise.resolve()
  let isDisposed = false

  async function renderWaitingRequest(): Promise<void> {
    const request = waitingRequest
    waitingRequest = null
    if (!request || isDisposed) return
    const result = await renderer.render(request).then(
      (imageUri): PreviewResult => ({ request, status: 'ready', imageUri }),
      (error: unknown): PreviewResult => ({ request, status: 'failed', error }),
    )
    if (!isDisposed) onResult(result)
  }

  return {
    update(request) {
      waitingRequest = request
      lastTask = lastTask.then(renderWaitingRequest)
    },
    async dispose() {
      isDisposed = true
      renderer.cancel()
      await lastTask
      // Whatever remains is removed at the next launch.
      await renderer.deleteFiles().catch(() => {})
    },
  }
}
