import FileText from 'lucide-react-native/icons/file-text'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'

interface Sample {
  name: string
  description: string
  posterUrl?: string
}

export type FileSelection = File | Sample

export interface FileChooserOptions {
  /** The `accept` attribute of the file input. */
  accept: string
  allowsMultiple: boolean
  samples: readonly Sample[]
}

interface FileChooserProps extends FileChooserOptions {
  onChoose(selections: FileSelection[]): void
}

export function FileChooser({ accept, allowsMultiple, samples, onChoose }: FileChooserProps) {
  const [selectedSamples, setSelectedSamples] = useState<Sample[]>([])

  function selectSample(sample: Sample) {
    if (!allowsMultiple) return onChoose([sample])
    const otherSamples = selectedSamples.filter((selected) => selected !== sample)
    setSelectedSamples(selectedSamples.includes(sample) ? otherSamples : [...otherSamples, sample])
  }

  return (
    <>
      <label className="row upload-row">
        <span className="row-icon">
          <Upload size={20} />
        </span>
        <span className="row-text">
          From this computer
          <small>The preview works on a copy</small>
        </span>
        <input
          type="file"
          accept={accept}
          multiple={allowsMultiple}
          onChange={(event) => onChoose([...(event.target.files ?? [])])}
        />
      </label>
      {samples.length > 0 && <h3>Samples</h3>}
      <div className="row-list">
        {samples.map((sample) => {
          const position = selectedSamples.indexOf(sample) + 1
          return (
            <button
              key={sample.name}
              className="row"
              aria-pressed={allowsMultiple ? position > 0 : undefined}
              onClick={() => selectSample(sample)}
            >
              {sample.posterUrl ? (
                <img src={sample.posterUrl} alt="" />
              ) : (
                <span className="row-icon">
                  <FileText size={20} />
                </span>
              )}
              <span className="row-text">
                {sample.name}
                <small>{sample.description}</small>
              </span>
              {allowsMultiple && <span className="position">{position || ''}</span>}
            </button>
          )
        })}
      </div>
      {allowsMultiple && samples.length > 0 && (
        <button
          className="primary-button"
          disabled={selectedSamples.length === 0}
          onClick={() => onChoose(selectedSamples)}
        >
          Add selected
        </button>
      )}
    </>
  )
}
