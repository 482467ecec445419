import fs from 'node:fs'
import { expect, test } from 'vitest'
import { startSession } from './support/start-session'

test('a desktop window shows the app in a frame that follows the switches', async () => {
  const { page, appUrl } = await startSession()
  await page.setViewportSize({ width: 1280, height: 900 })
  await page.goto(appUrl)
  const app = page.frameLocator('iframe')

  await page.getByRole('switch', { name: 'Deny access to videos' }).check()
  for (const name of ['Burn subtitles', 'Pick video', 'Files']) {
    await app.getByRole('button', { name }).click()
  }

  await expect.poll(() => app.getByRole('button', { name: /settings/i }).isVisible()).toBe(true)
})

test('the address without its token says how to connect', async () => {
  const { page, appUrl } = await startSession()

  await page.goto(new URL(appUrl).origin)

  expect(await page.getByRole('alert').innerText()).toContain('npm run dev')
})

test('the share sheet downloads the output under its name', async () => {
  const { page, open, seedJobs, tap } = await startSession()
  const [job] = await seedJobs([{ name: 'Grandma’s 夏' }])
  await open(`/jobs/${job.id}`)
  await tap('Share')

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link').click(),
  ])

  expect(download.suggestedFilename()).toBe('Grandma’s 夏.mp4')
  expect(fs.statSync(await download.path()).size).toBe(job.outputBytes)
})
