import { describe, expect, test } from 'vitest'
import { startSession } from './support/start-session'

describe('Acceptance check 9: Open file location', () => {
  test.each([
    { sheetName: 'Files', canBrowseAppDocuments: true },
    { sheetName: 'Share', canBrowseAppDocuments: false },
  ])(
    'opens $sheetName with the output when canBrowseAppDocuments is $canBrowseAppDocuments',
    async ({ sheetName, canBrowseAppDocuments }) => {
      const session = await startSession({ switches: { canBrowseAppDocuments } })
      const [job] = await session.seedJobs([{ name: 'holiday' }])
      await session.open(`/jobs/${job.id}`)

      await session.tap('Open file location')

      const sheet = session.page.getByRole('dialog', { name: sheetName })
      await expect.poll(() => sheet.getByRole('link').innerText()).toContain('holiday.mp4')
    },
  )
})
