import { generateMediaFixtures, getFixturePath } from '../../../test/support/media-fixtures'
import { openClipChooser, pickBurnInputs } from '../../harness/app-steps'
import type { Scenario } from '../scenario'

export const scenarios: Scenario[] = [
  {
    name: 'burn',
    async run(session) {
      const { open, tap, waitForText, setSwitches, capture, page } = session
      await open()
      await pickBurnInputs(session)
      await tap('Next: Style')
      await tap('Next: Output')
      await waitForText(' free')
      await capture('free')
      await page.getByLabel('Output name').fill('trips/dolomites')
      await capture('bad-name')
      await page.getByLabel('Output name').fill('dolomites_sub')
      await setSwitches({ ownsPremium: true })
      await page.getByRole('button', { name: 'Premium', exact: true }).waitFor({ state: 'hidden' })
      await capture('premium')
      await tap('Quality (CRF), 23')
      await capture('quality-sheet')
    },
  },
  {
    name: 'merge',
    options: { switches: { ownsPremium: true, hasLowStorage: true } },
    async run(session) {
      const { open, tap, chooseFiles, waitForText, capture } = session
      await open()
      await openClipChooser(session)
      await chooseFiles('harbour.mp4', 'ferry.mp4')
      await tap('Next: Output')
      await waitForText('Copied without re-encoding')
      await capture('copied-low-storage')
      await tap('Quality (CRF), Original')
      await capture('reencode-sheet')
      await tap('Dismiss')
      await tap('Back')
      await tap('Add clips')
      await tap('Files')
      await chooseFiles('lagoon.mp4')
      await waitForText('These clips don’t match')
      await tap('Next: Output')
      await capture('changes')
    },
  },
  {
    name: 'audio-tracks',
    async run(session) {
      const { open, tap, capture } = session
      generateMediaFixtures()
      await open()
      await pickBurnInputs(session, getFixturePath('audio_two_tracks_second_default.mp4'))
      await tap('Next: Style')
      await tap('Next: Output')
      await tap('Audio track')
      await capture('audio-tracks')
    },
  },
  {
    name: 'unknown-route',
    async run({ open, waitForText, capture }) {
      await open('/no-such-route')
      await waitForText('Nothing here')
      await capture('unknown-route')
    },
  },
]
