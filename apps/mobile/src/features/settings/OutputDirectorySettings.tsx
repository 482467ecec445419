import FolderOpen from 'lucide-react-native/icons/folder-open'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import { useState } from 'react'
import { useStore } from 'zustand'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { OptionRow } from '@/components/OptionRow'
import { RowGroup } from '@/components/RowGroup'
import { useExternalValue } from '@/hooks/use-external-value'
import { APP_DOCUMENTS_NAME } from '@/stores/settings-store'
import { useServices, useStores } from '@/stores/stores-context'

export function OutputDirectorySettings() {
  const { fileExporter, filePicker, fileStore } = useServices()
  const { settings, toast } = useStores()
  const directory = useStore(settings, (state) => state.outputDirectory)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { value: isMissing } = useExternalValue(
    async () => directory !== null && (await fileStore.listDirectory(directory.uri)) === null,
    directory,
  )
  const closeSheet = () => setIsSheetOpen(false)

  function selectAppDocuments() {
    closeSheet()
    void settings.getState().update({ outputDirectory: null })
  }

  function pickDirectory() {
    closeSheet()
    filePicker.pickDirectory().then(
      (outputDirectory) => outputDirectory && settings.getState().update({ outputDirectory }),
      (error: unknown) =>
        toast.getState().showError(error, 'That folder can’t be used. Choose another one.'),
    )
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={FolderOpen}
          label="Output folder"
          description={directory?.name ?? APP_DOCUMENTS_NAME}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {directory && isMissing && (
        <Notice
          tone="warning"
          title="That folder can’t be reached"
          message={`New videos go to ${APP_DOCUMENTS_NAME} until you choose a folder again.`}
        />
      )}
      {isSheetOpen && (
        <BottomSheet
          title="Output folder"
          message="New jobs save here. Videos you already made stay where they are."
          onClose={closeSheet}
        >
          <RowGroup>
            <OptionRow
              label={APP_DOCUMENTS_NAME}
              description={
                fileExporter.canBrowseAppDocuments
                  ? 'In the Files app, under Subweld'
                  : 'Inside Subweld, and removed if you uninstall it'
              }
              isSelected={directory === null}
              onPress={selectAppDocuments}
            />
            {directory && (
              <OptionRow
                label={directory.name}
                description="The folder you chose"
                isSelected
                onPress={closeSheet}
              />
            )}
          </RowGroup>
          <Button
            variant="secondary"
            icon={FolderPlus}
            label={directory ? 'Choose another folder' : 'Choose a folder'}
            onPress={pickDirectory}
          />
        </BottomSheet>
      )}
    </>
  )
}
