import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

/** False while the app is in the background or under a system prompt. */
export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background')
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsActive(status === 'active'),
    )
    return () => subscription.remove()
  }, [])
  return isActive
}
