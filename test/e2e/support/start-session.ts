import { expect, inject, onTestFinished } from 'vitest'
import { launchBrowser } from '../../../dev/harness/browser'
import { createSession, type SessionOptions } from '../../../dev/harness/session'

/** Creates a fresh install for the current test, which fails if the app logs a warning or error. */
export async function startSession(options: SessionOptions = {}) {
  const browser = await launchBrowser()
  const session = await createSession(browser, inject('appOrigin'), options)
  onTestFinished(async ({ task }) => {
    const problems = [...session.problems]
    if (task.result?.state === 'fail')
      console.log(await session.page.locator('body').ariaSnapshot())
    await session.close()
    await browser.close()
    expect(problems, 'console warnings and errors').toEqual([])
  })
  return session
}
