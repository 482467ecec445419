import { openURL } from 'expo-linking'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Scale from 'lucide-react-native/icons/scale'
import { Fragment } from 'react'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { SectionLabel } from '@/components/SectionLabel'
import { useStores } from '@/stores/stores-context'
import { GPL_URL, LICENCE_SECTIONS } from './licences'

export function LicencesScreen() {
  const { toast } = useStores()

  function openPage(url: string) {
    openURL(url).catch((error: unknown) =>
      toast.getState().showError(error, 'The page couldn’t be opened.'),
    )
  }

  return (
    <Screen header={<ScreenHeader title="Licences" />}>
      <Notice
        tone="secondary"
        icon={Scale}
        title="Built on free software"
        message="Subweld includes a build of FFmpeg under the GNU General Public License, version 3, and comes with no warranty. The videos you make are yours."
      >
        <Button
          variant="tinted"
          isCompact
          icon={ExternalLink}
          label="Read the GPL-3.0"
          onPress={() => openPage(GPL_URL)}
        />
      </Notice>
      {LICENCE_SECTIONS.map(({ title, components }) => (
        <Fragment key={title}>
          <SectionLabel label={title} />
          <RowGroup>
            {components.map(({ name, licence, url }) => (
              <ListRow
                key={name}
                label={name}
                description={licence}
                trailingIcon={ExternalLink}
                accessibilityHint="Opens its website"
                onPress={() => openPage(url)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  )
}
