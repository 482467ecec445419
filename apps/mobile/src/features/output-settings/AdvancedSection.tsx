import { describeOutput } from '@subweld/core/encoding'
import type { JobRequest } from '@subweld/core/jobs'
import { haveMatchingVideo } from '@subweld/core/media'
import { router } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Badge } from '@/components/Badge'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { SectionLabel } from '@/components/SectionLabel'
import { Toggle } from '@/components/Toggle'
import { Touchable } from '@/components/Touchable'
import { useIsPremium } from '@/hooks/use-is-premium'
import { useStores } from '@/stores/stores-context'
import { ADVANCED_FIELDS, type AdvancedField } from './advanced-fields'
import { AdvancedFieldSheet } from './AdvancedFieldSheet'

const openPremium = () => router.navigate('/premium')

/** The advanced settings: editable with Premium, and otherwise locked at the free preset. */
export function AdvancedSection({ request }: { request: JobRequest }) {
  const { outputDraft } = useStores()
  const isPremium = useIsPremium()
  const [editedField, setEditedField] = useState<AdvancedField | null>(null)
  const output = describeOutput(request)
  const reencodedOutput = describeOutput({ ...request, forcesReencode: true })
  const canChooseReencode =
    isPremium && request.type === 'merge' && haveMatchingVideo(request.inputs)

  function getRowBehavior(field: AdvancedField) {
    if (!isPremium) {
      return { trailingIcon: Lock, accessibilityHint: 'Needs Premium', onPress: openPremium }
    }
    const isEditable = field.isApplicable(output) || field.isApplicable(reencodedOutput)
    return isEditable ? { onPress: () => setEditedField(field) } : {}
  }

  function setForcesReencode(forcesReencode: boolean) {
    outputDraft.getState().update(request.id, { forcesReencode })
  }

  function confirmReencode() {
    setForcesReencode(true)
    setEditedField(null)
  }

  return (
    <>
      <SectionLabel
        label="Advanced"
        accessory={
          !isPremium && (
            <Touchable aria-label="Premium" onPress={openPremium} style={styles.badgeTarget}>
              <Badge tone="accent" label="Premium" />
            </Touchable>
          )
        }
      />
      <RowGroup>
        {canChooseReencode && (
          <ListRow
            label="Re-encode clips"
            description="Slower, but lets you set size, quality and codec"
            accessory={
              <Toggle
                accessibilityLabel="Re-encode clips"
                isOn={request.forcesReencode}
                onChange={setForcesReencode}
              />
            }
          />
        )}
        {ADVANCED_FIELDS.map((field) => (
          <ListRow
            key={field.key}
            label={field.label}
            value={field.formatValue(output, request.settings)}
            {...getRowBehavior(field)}
          />
        ))}
      </RowGroup>
      {editedField && (
        <AdvancedFieldSheet
          field={editedField}
          onReencode={editedField.isApplicable(output) ? undefined : confirmReencode}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  )
}

// The padding gives the badge a full touch target without making the section label taller.
const styles = StyleSheet.create({ badgeTarget: { paddingVertical: 12, marginVertical: -15 } })
