import { openClipChooser } from '../../harness/app-steps'
import type { Scenario } from '../scenario'

export const scenarios: Scenario[] = [
  {
    name: 'file-chooser',
    async run(context) {
      const { open, tap, capture } = context
      await open()
      await openClipChooser(context)
      await tap(/^harbour\.mp4/)
      await tap(/^ferry\.mp4/)
      await capture('file-chooser')
    },
  },
]
