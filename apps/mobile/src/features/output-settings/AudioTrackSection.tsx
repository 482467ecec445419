import { formatCodec } from '@subweld/core/formatting'
import { getSelectedAudioTrack, type AudioTrack, type MediaInput } from '@subweld/core/media'
import { iso6392 } from 'iso-639-2'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useState } from 'react'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import { OptionRow } from '@/components/OptionRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'

/** Matroska tags the bibliographic code of a language, and MP4 the terminological one. */
function getLanguageName(code: string | null): string | undefined {
  const language = iso6392.find(({ iso6392B, iso6392T }) => code === iso6392B || code === iso6392T)
  // The standard lists synonyms: "Spanish; Castilian".
  return code === 'und' ? undefined : language?.name.split(';')[0]
}

function getTrackLabel(track: AudioTrack, input: MediaInput): string {
  const names = new Set([getLanguageName(track.language), track.title].filter(Boolean))
  return [...names].join(' · ') || `Track ${input.audioTracks.indexOf(track) + 1}`
}

function getTrackDescription({ codec, channelCount }: AudioTrack): string {
  return `${formatCodec(codec)} · ${['Mono', 'Stereo'][channelCount - 1] ?? 'Surround'}`
}

interface AudioTrackSectionProps {
  inputs: readonly MediaInput[]
  onSelect: (inputId: string, streamIndex: number) => void
}

/** A track picker for each input that has several audio tracks. */
export function AudioTrackSection({ inputs, onSelect }: AudioTrackSectionProps) {
  const [editedInput, setEditedInput] = useState<MediaInput | null>(null)
  const multitrackInputs = inputs.filter((input) => input.audioTracks.length > 1)
  if (multitrackInputs.length === 0) return null

  return (
    <>
      <SectionLabel label="Sound" />
      <RowGroup>
        {multitrackInputs.map((input) => {
          const selectedTrack = getSelectedAudioTrack(input)
          return (
            <ListRow
              key={input.id}
              icon={AudioLines}
              label={inputs.length > 1 ? input.name : 'Audio track'}
              labelLineCount={1}
              value={selectedTrack ? getTrackLabel(selectedTrack, input) : undefined}
              onPress={() => setEditedInput(input)}
            />
          )
        })}
      </RowGroup>
      {editedInput && (
        <BottomSheet
          title="Audio track"
          message="The new video keeps the one track that you choose."
          onClose={() => setEditedInput(null)}
        >
          <RowGroup>
            {editedInput.audioTracks.map((track) => (
              <OptionRow
                key={track.streamIndex}
                label={getTrackLabel(track, editedInput)}
                description={getTrackDescription(track)}
                isSelected={track.streamIndex === editedInput.audioStreamIndex}
                onPress={() => {
                  onSelect(editedInput.id, track.streamIndex)
                  setEditedInput(null)
                }}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  )
}
