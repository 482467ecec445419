import { getCuePlainText, type SubtitleDocument } from '@subweld/core/subtitles'
import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import { ListRow } from '@/components/ListRow'

const MAX_FIRST_CUE_LENGTH = 120

function getFirstCueText(document: SubtitleDocument): string {
  const cue = document.cues.find((candidate) => getCuePlainText(document, candidate) !== '')
  const text = cue ? getCuePlainText(document, cue) : '…'
  return text.slice(0, MAX_FIRST_CUE_LENGTH).replace(/\n/g, ' ')
}

/** Shows the first cue, in which a wrong file or encoding is plain to see, and opens the cue list. */
export function FirstCueRow({ document }: { document: SubtitleDocument }) {
  return (
    <ListRow
      icon={Captions}
      label={`“${getFirstCueText(document)}”`}
      labelLineCount={1}
      value="All cues"
      onPress={() => router.push('/burn/cues')}
    />
  )
}
