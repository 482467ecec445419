import { useState } from 'react'
import { useStore } from 'zustand'
import { ConfirmationSheet } from '@/components/ConfirmationSheet'
import { useStores } from '@/stores/stores-context'
import type { EditorTarget } from './editor-target'
import { EncodingSheet } from './EncodingSheet'
import { LineEditorSheet } from './LineEditorSheet'
import { ShiftTimingSheet } from './ShiftTimingSheet'

export type SubtitleSheet =
  | { type: 'editor'; target: EditorTarget }
  | { type: 'encoding' }
  | { type: 'shift' }
  | { type: 'replace' }
  | { type: 'undoAll' }

/** Holds a screen's open sheet. Pass `sheet` and `dismissSheet` to a `SubtitleSheetHost`. */
export function useSubtitleSheets() {
  const { burnDraft } = useStores()
  const [sheet, openSheet] = useState<SubtitleSheet | null>(null)

  /** Opens the picker, after a question if that would discard the user's corrections. */
  function replaceSubtitle() {
    const { document, pickSubtitle } = burnDraft.getState()
    if (document?.edits.size) openSheet({ type: 'replace' })
    else void pickSubtitle()
  }

  return { sheet, openSheet, dismissSheet: () => openSheet(null), replaceSubtitle }
}

interface SubtitleSheetHostProps {
  sheet: SubtitleSheet | null
  onClose: () => void
}

export function SubtitleSheetHost({ sheet, onClose }: SubtitleSheetHostProps) {
  const { burnDraft } = useStores()
  const document = useStore(burnDraft, (state) => state.document)
  if (!sheet || !document) return null

  switch (sheet.type) {
    case 'editor':
      return <LineEditorSheet document={document} target={sheet.target} onClose={onClose} />
    case 'encoding':
      return <EncodingSheet document={document} onClose={onClose} />
    case 'shift':
      return <ShiftTimingSheet document={document} onClose={onClose} />
    case 'undoAll':
      return (
        <ConfirmationSheet
          title="Undo all corrections?"
          message={`Every fix and edit to ${document.name} is discarded, including what you typed.`}
          confirmLabel="Discard corrections"
          cancelLabel="Keep them"
          onConfirm={() => void burnDraft.getState().undoAllCorrections()}
          onClose={onClose}
        />
      )
    case 'replace':
      return (
        <ConfirmationSheet
          title="Replace these subtitles?"
          message={`Your corrections to ${document.name} won’t carry over to another file.`}
          confirmLabel="Pick another file"
          cancelLabel="Keep these"
          onConfirm={() => void burnDraft.getState().pickSubtitle()}
          onClose={onClose}
        />
      )
  }
}
