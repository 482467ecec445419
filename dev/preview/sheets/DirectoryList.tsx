import Folder from 'lucide-react-native/icons/folder'

interface DirectoryListProps {
  names: readonly string[]
  onChoose(name: string): void
}

export function DirectoryList({ names, onChoose }: DirectoryListProps) {
  return (
    <div className="row-list">
      {names.map((name) => (
        <button key={name} className="row" onClick={() => onChoose(name)}>
          <span className="row-icon">
            <Folder size={20} />
          </span>
          <span className="row-text">{name}</span>
        </button>
      ))}
    </div>
  )
}
