import type { Scenario } from '../scenario'

export const scenarios: Scenario[] = [
  {
    name: 'free',
    async run({ open, seedJobs, waitForText, tap, setSwitches, capture, page }) {
      await seedJobs([{}, { videos: ['lagoon.mp4'] }, { status: 'cancelled' }])
      await open('/settings')
      await waitForText('other files')
      await capture('free')

      await tap('Clear finished jobs')
      await waitForText('Clear 3 jobs')
      await capture('clear-jobs')
      await tap('Cancel')

      await setSwitches({ canBrowseAppDocuments: false })
      await tap('Clear finished jobs')
      await waitForText('Clear 1 other job')
      await capture('clear-jobs-android')
      await tap('Cancel')

      await tap('Output folder')
      await tap('Choose a folder')
      await tap('Movies')
      await tap('Output folder, Movies')
      await waitForText('Choose another folder')
      await capture('output-directory')
      await page.getByRole('radio', { name: 'Movies' }).click()

      await tap('Licences')
      await waitForText('Built on free software')
      await capture('licences')
    },
  },
  {
    name: 'premium',
    options: { switches: { ownsPremium: true }, notificationPermission: 'denied' },
    async run({ open, waitForText, capture }) {
      await open('/settings')
      await waitForText('Purchased')
      await capture('premium-notifications-denied')
    },
  },
]
