import { INTERRUPTED_MESSAGE } from '@subweld/core/encoding'
import type { Page } from 'playwright-core'
import type { Scenario } from '../scenario'

const MINUTES_PER_DAY = 24 * 60
const CLIPS = ['harbour.mp4', 'ferry.mp4', 'island.mov']

async function swipeRowLeft(page: Page, name: RegExp) {
  const box = await page.getByRole('button', { name }).boundingBox()
  if (!box) throw new Error(`No visible row is named ${name}.`)
  const y = box.y + box.height / 2
  await page.mouse.move(box.x + box.width - 20, y)
  await page.mouse.down()
  await page.mouse.move(box.x + box.width - 160, y, { steps: 8 })
  await page.mouse.up()
}

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ open, waitForText, capture }) {
      await open()
      await waitForText('No jobs yet')
      await capture('empty')
    },
  },
  {
    name: 'list',
    async run({ open, seedJobs, encoder, waitForText, tap, setSwitches, capture, page }) {
      await seedJobs([
        { status: 'queued', name: 'joined_2027-01-10', videos: CLIPS },
        { status: 'queued' },
        {
          status: 'failed',
          errorKind: 'engine',
          errorMessage: INTERRUPTED_MESSAGE,
          videos: [{ sample: 'island.mov', name: 'episode-04.mkv' }],
        },
        { videos: ['lagoon.mp4'] },
        { videos: ['ferry.mp4', 'harbour.mp4'], minutesAgo: MINUTES_PER_DAY },
        { status: 'cancelled', videos: ['ferry.mp4'], minutesAgo: 3 * MINUTES_PER_DAY },
      ])
      encoder.holdAt(18_600)
      await open()
      await waitForText(/[6-9]\d% ·/)
      await capture('list')

      await swipeRowLeft(page, /^lagoon_sub/)
      await waitForText('Delete job, keep output file')
      await capture('delete-job')
      await tap('Cancel')

      await page.getByRole('textbox', { name: 'Search jobs' }).fill('wedding')
      await waitForText('No matching jobs')
      await capture('no-results')
      await tap('Show all jobs')

      await setSwitches({ canBrowseAppDocuments: false })
      await swipeRowLeft(page, /^lagoon_sub/)
      await waitForText('Save to Photos, then delete job')
      await capture('delete-job-android')

      // A row that was swiped still opens.
      await tap('Cancel')
      await tap(/^lagoon_sub/)
      await waitForText('Subtitles burned in')
    },
  },
  {
    name: 'long-names',
    async run({ open, seedJobs, services, waitForText, capture }) {
      await seedJobs([
        {
          videos: [
            {
              sample: 'dolomites.mp4',
              name: 'A very long holiday video from the Dolomites, final cut 2.mp4',
              durationMs: 7_384_000,
            },
          ],
        },
        {
          videos: [{ sample: 'lagoon.mp4', name: '夏の海辺で過ごした一日.mp4' }],
          outputUri: null,
        },
        {
          status: 'failed',
          errorKind: 'storage',
          errorMessage: 'Not enough storage. This job needs 1.2 GB, and 310 MB is free.',
          videos: Array.from({ length: 20 }, () => 'harbour.mp4'),
          minutesAgo: 400 * MINUTES_PER_DAY,
        },
      ])
      await services.storage.setItem('subweld:job:2020-01-01T00:00:00.000Z/corrupt', '{')
      await open()
      await waitForText('1 saved job can’t be opened')
      await capture('long-names')
    },
  },
  {
    name: 'banner',
    options: { notificationPermission: 'denied' },
    async run({ open, seedJobs, encoder, waitForText, capture }) {
      await seedJobs([{ status: 'queued', videos: ['island.mov'] }, {}])
      encoder.holdAt(1000)
      await open()
      await waitForText(/% ·/)
      encoder.release()
      await waitForText('island_sub is done')
      await capture('banner')
    },
  },
]
