import { expect, test } from 'vitest'
import { openClipChooser } from '../../dev/harness/app-steps'
import { startSession } from './support/start-session'

test('drags a clip to a later position', async () => {
  const session = await startSession()
  const { page } = session
  await session.open()
  await openClipChooser(session)
  await session.chooseFiles('harbour.mp4', 'ferry.mp4')
  const getHandle = (name) => page.getByRole('button', { name: `Reorder ${name}` })
  const target = await getHandle('ferry.mp4').boundingBox()

  await getHandle('harbour.mp4').hover()
  await page.mouse.down()
  await page.waitForTimeout(500)
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 })
  await page.waitForTimeout(500)
  await page.mouse.up()

  await expect
    .poll(() => getHandle('harbour.mp4').getAttribute('aria-label'), { timeout: 15_000 })
    .toBe('Reorder harbour.mp4, clip 2 of 2')
})
