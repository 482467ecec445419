import type { DirectoryEntry } from '@subweld/core/services'
import Download from 'lucide-react-native/icons/download'
import { getDownloadUrl } from '../host-client'

export function DownloadList({ files }: { files: readonly DirectoryEntry[] }) {
  if (files.length === 0) return <p>This folder is empty.</p>
  return (
    <div className="row-list">
      {files.map(({ uri, name }) => (
        <a key={uri} className="row" href={getDownloadUrl(uri, name)} target="_blank">
          <span className="row-icon">
            <Download size={20} />
          </span>
          <span className="row-text">
            {name}
            <small>Save to this computer</small>
          </span>
        </a>
      ))}
    </div>
  )
}
