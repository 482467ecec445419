import type { Scenario } from '../scenario'

const LONG_NAME = 'Семейный отпуск на островах, день второй 家族旅行 final cut (2).mp4'

export const scenarios: Scenario[] = [
  {
    name: 'clips',
    async run({ open, tap, chooseFiles, waitForText, encoder, capture }) {
      await open()
      await tap('Join videos')
      await capture('empty')
      await tap('Add clips')
      await capture('source-sheet')
      await tap('Files')
      const resumeProbes = encoder.holdProbes()
      await chooseFiles('harbour.mp4')
      await capture('loading')
      resumeProbes()
      await waitForText('Add at least one more clip')
      await capture('one-clip')
      await tap('Add clips')
      await tap('Files')
      await chooseFiles('ferry.mp4')
      await waitForText('These clips match')
      await capture('matching')
      await tap('Add clips')
      await tap('Files')
      await chooseFiles('island.mov')
      await waitForText('These clips don’t match')
      await capture('mismatch')
      await tap('Back')
      await capture('discard')
    },
  },
  {
    name: 'problems',
    async run({ open, tap, chooseFiles, waitForText, setSwitches, capture }) {
      await open('/merge')
      await setSwitches({ deniesAccess: true })
      await tap('Add clips')
      await tap('Photo library')
      await waitForText('Open system settings')
      await capture('access-denied')
      await setSwitches({ deniesAccess: false })
      await tap('Add clips')
      await tap('Files')
      await chooseFiles(
        'lagoon.mp4',
        { name: LONG_NAME, copyOf: 'harbour.mp4' },
        { name: 'notes.mp4', content: 'Not a video' },
        'ferry.mp4',
      )
      await waitForText('will get black bars')
      await capture('bars-and-unreadable')
    },
  },
  {
    name: 'limit',
    async run({ open, tap, chooseFiles, waitForText, capture }) {
      await open('/merge')
      await tap('Add clips')
      await tap('Files')
      const clips = Array.from({ length: 21 }, (_, index) => ({
        name: `IMG_${4100 + index}.mp4`,
        copyOf: index % 2 === 0 ? 'harbour.mp4' : 'ferry.mp4',
      }))
      await chooseFiles(...clips)
      await waitForText('didn’t fit')
      await capture('twenty-clips')
    },
  },
]
