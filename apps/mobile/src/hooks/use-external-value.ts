import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { useIsAppActive } from './use-is-app-active'

/**
 * Loads a value that can change outside the app, such as a permission or a file. It loads again
 * when the user returns to the screen or the app, when `key` changes, and on `reload`. The value
 * is undefined until the first load ends, and null after `loadValue` rejects.
 */
export function useExternalValue<Value>(loadValue: () => Promise<Value>, key?: unknown) {
  const isFocused = useIsFocused()
  const isAppActive = useIsAppActive()
  const [value, setValue] = useState<Value | null>()
  const [reloadCount, setReloadCount] = useState(0)
  const loadLatestValue = useEffectEvent(() => loadValue().catch(() => null))

  useEffect(() => {
    if (!isFocused || !isAppActive) return
    let isCurrent = true
    void loadLatestValue().then((loadedValue) => isCurrent && setValue(loadedValue))
    return () => {
      isCurrent = false
    }
  }, [isFocused, isAppActive, key, reloadCount])

  return { value, reload: () => setReloadCount((count) => count + 1) }
}
