import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'

/**
 * Shows a sheet above the app, in place of one that the OS draws on a phone. Resolves to the value
 * passed to `closeSheet`, or to null when the user dismisses it.
 */
export function showSystemSheet<Result>(
  title: string,
  renderContent: (closeSheet: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  dialog.className = 'preview system-sheet'
  dialog.ariaLabel = title
  const root = createRoot(dialog)

  return new Promise((resolve) => {
    function closeSheet(result: Result | null) {
      dialog.remove()
      root.unmount()
      resolve(result)
    }
    dialog.onclose = () => closeSheet(null)
    // The content covers the dialog element, so only the backdrop is this target.
    dialog.onclick = (event) => {
      if (event.target === dialog) closeSheet(null)
    }
    root.render(
      <div className="sheet-content">
        <header>
          <h2>{title}</h2>
          <button className="icon-button" aria-label="Dismiss" onClick={() => closeSheet(null)}>
            <X size={20} />
          </button>
        </header>
        {renderContent(closeSheet)}
      </div>,
    )
    dialog.showModal()
  })
}
