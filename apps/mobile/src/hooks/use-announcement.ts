import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has screen readers speak `message` on mount and on each change, unless it is null. */
export function useAnnouncement(message: string | null) {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
