import type { ComponentProps } from 'react'
import { useAnnouncement } from '@/hooks/use-announcement'
import { AppText } from './AppText'

type AnnouncedTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & { children: string }

/** Text that screen readers speak when it appears or changes. `aria-live` has no effect on iOS. */
export function AnnouncedText(props: AnnouncedTextProps) {
  useAnnouncement(props.children)
  return <AppText {...props} />
}
