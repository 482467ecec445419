import { expect, test } from 'vitest'
import { startSession } from './support/start-session'

test('tapping the backdrop closes a bottom sheet', async () => {
  const { open, tap, page } = await startSession()
  await open('/settings')
  await tap('Output folder')
  const sheetHeading = page.getByRole('heading', { name: 'Output folder' })
  await sheetHeading.waitFor()

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 100, y: 100 } })

  await expect.poll(() => sheetHeading.count()).toBe(0)
})
