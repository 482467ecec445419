import { MISSING_INPUT_MESSAGE } from '@subweld/core/encoding'
import { DOCUMENTS_DIRECTORY_URI } from '@subweld/core/files'
import type { Scenario } from '../scenario'

const SUBTITLE_FAILURE_LOG = [
  "Input #0, mov,mp4,m4a,3gp,3g2,mj2, from 'dolomites.mp4':",
  'Stream #0:0: Video: h264, 1280x720',
  'Stream #0:1: Audio: aac, 48000 Hz, stereo',
  'Error in subtitle file at line 19',
  'Conversion failed!',
]

function createPause() {
  let resume = () => {}
  const promise = new Promise<void>((resolve) => (resume = resolve))
  return { promise, resume }
}

export const scenarios: Scenario[] = [
  {
    name: 'resume',
    options: { switches: { canContinueInBackground: false } },
    async run({ open, seedJobs, encoder, waitForText, tap, capture }) {
      await seedJobs([{ id: 'merge', status: 'queued', videos: ['island.mov', 'lagoon.mp4'] }])
      encoder.holdAt(10_000)
      await open('/jobs/merge')
      await encoder.waitUntilHeld()
      encoder.release({ status: 'interrupted', logLines: [] })
      encoder.holdAt(10_000)
      await waitForText('Retry continues from')
      await capture('failed-interrupted')

      await tap('Retry')
      await waitForText('Resuming from')
      await capture('resuming')
    },
  },
  {
    name: 'cancel',
    async run({ open, seedJobs, encoder, waitForText, tap, capture }) {
      await seedJobs([
        { id: 'slow', status: 'queued', progress: 0.62, speed: 0.1 },
        { status: 'queued' },
      ])
      encoder.holdAt(1000)
      await open('/jobs/slow')
      await tap('Cancel')
      await waitForText('Cancel this job?')
      await capture('cancel-confirmation')
    },
  },
  {
    name: 'loading',
    async run({ open, seedJobs, services, waitForText, tap, capture, page }) {
      const clips = ['harbour.mp4', 'ferry.mp4']
      const newerJobs = Array.from({ length: 24 }, () => ({ videos: clips }))
      await seedJobs([...newerJobs, { id: 'old' }])
      const { multiGet } = services.storage
      const historyPause = createPause()
      services.storage.multiGet = async (keys) => {
        if (keys.some((key) => key.endsWith('/old'))) await historyPause.promise
        return multiGet(keys)
      }
      await open('/jobs/old')
      await waitForText('Loading this job…')
      await capture('loading')

      historyPause.resume()
      // A request that is never answered keeps the player loading.
      await page.route(/dolomites_sub\.mp4/, () => {})
      await tap('Play')
      await waitForText('Loading the video…')
      await capture('player-loading')
    },
  },
  {
    name: 'active',
    async run({ open, seedJobs, encoder, waitForText, tap, capture }) {
      const clips = Array.from({ length: 20 }, (_, index) => ({
        sample: 'harbour.mp4',
        name: `clip-${index + 1}.mp4`,
      }))
      await seedJobs([
        { status: 'queued', videos: clips },
        { id: 'burn', status: 'queued' },
      ])
      encoder.holdAt(18_600)
      await open('/jobs/burn')
      await waitForText(/^[6-9]\d%$/)
      await capture('running')

      await tap('Back')
      await tap(/^joined/)
      await waitForText('Show all 20 clips')
      await capture('queued')
    },
  },
  {
    name: 'done',
    async run({ open, seedJobs, services, waitForText, tap, setSwitches, capture }) {
      await seedJobs([{ id: 'burn', status: 'queued', videos: ['island.mov'] }])
      const { move } = services.fileStore
      const savePause = createPause()
      services.fileStore.move = async (sourceUri, destinationUri) => {
        if (destinationUri.startsWith(DOCUMENTS_DIRECTORY_URI)) await savePause.promise
        return move(sourceUri, destinationUri)
      }
      await open('/jobs/burn')
      await waitForText('Saving the video…')
      await capture('saving')

      savePause.resume()
      await waitForText('Subtitles burned in')
      await capture('done')

      await tap('Play')
      await waitForText(/^island_sub.mp4$/)
      await capture('player')
      await tap('Back')

      await setSwitches({ deniesAccess: true })
      await tap('Save to Photos')
      await waitForText('Subweld can’t add to Photos')
      await capture('photos-denied')
      await tap('Not now')

      await tap('Delete output')
      await waitForText('This can’t be undone')
      await capture('delete-output')
      await tap(/^Delete output \(/)
      await waitForText('Your original files weren’t changed')
      await capture('output-deleted')
    },
  },
  {
    name: 'output',
    async run({ open, seedJobs, services, waitForText, tap, capture }) {
      const outputDirectory = { uri: 'file:///removed', name: 'Movies' }
      await seedJobs([
        { id: 'redirected', videos: ['lagoon.mp4'], outputDirectory, isOutputRedirected: true },
        { name: 'moved', videos: ['ferry.mp4', 'harbour.mp4'] },
        { name: 'unplayable' },
        { name: 'shifted', subtitleChanges: { hasVisibleCue: false } },
      ])
      await services.fileStore.delete(`${DOCUMENTS_DIRECTORY_URI}/moved.mp4`)
      await services.fileStore.write(`${DOCUMENTS_DIRECTORY_URI}/unplayable.mp4`, 'not a video')
      await open('/jobs/redirected')
      await waitForText('Saved in App documents instead')
      await capture('redirected-portrait')

      await tap('Back')
      await tap(/^moved/)
      await waitForText('Output moved or deleted')
      await capture('output-moved')

      await tap('Back')
      await tap(/^shifted/)
      await waitForText('Saved without subtitles')
      await capture('no-visible-cue')

      await tap('Back')
      await tap(/^unplayable/)
      await tap('Play')
      await waitForText('This video can’t play here')
      await capture('player-error')

      await open('/jobs/deleted')
      await waitForText('This job was deleted')
      await capture('deleted-job')
    },
  },
  {
    name: 'stopped',
    async run({ open, seedJobs, waitForText, tap, chooseFiles, capture, page }) {
      await seedJobs([
        {
          name: 'episode-04_sub',
          status: 'failed',
          errorKind: 'subtitle',
          errorMessage: 'Line 19 of english.srt couldn’t be burned in.',
          logLines: SUBTITLE_FAILURE_LOG,
        },
        {
          name: 'large',
          status: 'failed',
          errorKind: 'storage',
          errorMessage: 'Not enough storage. This job needs 1.2 GB, and 310 MB is free.',
        },
        {
          name: 'damaged',
          status: 'failed',
          errorKind: 'media',
          errorMessage:
            '“dolomites.mp4” is damaged: part of it cannot be read. Copy or download it again.',
        },
        { name: 'abandoned', status: 'cancelled' },
        {
          name: 'missing',
          status: 'failed',
          errorKind: 'media',
          errorMessage: MISSING_INPUT_MESSAGE,
          videos: [{ sample: 'dolomites.mp4', id: 'input' }],
          faultyInputId: 'input',
        },
      ])
      await open()
      await tap(/^episode-04_sub/)
      await waitForText('A subtitle line stopped the job')
      await capture('failed-subtitle')
      await tap('Engine log')
      await page.getByRole('button', { name: 'Copy log' }).scrollIntoViewIfNeeded()
      await capture('engine-log')

      for (const [rowName, captureName] of [
        [/^large/, 'failed-storage'],
        [/^damaged/, 'failed-media'],
        [/^abandoned/, 'cancelled'],
        [/^missing/, 'failed-missing-input'],
      ] as const) {
        await tap('Back')
        await tap(rowName)
        await waitForText('Engine log')
        await capture(captureName)
      }

      await tap('Pick the video again')
      await tap('Files')
      await chooseFiles('island.mov')
      await waitForText('Use a different video?')
      await capture('different-video')
    },
  },
]
