import { Dimensions } from 'react-native'

/**
 * A browser always reports a `fontScale` of 1. This reports the page's `text-size-adjust` instead,
 * so that the large-text screenshots use the layouts that a phone would.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const percentage = document.documentElement.style.getPropertyValue('text-size-adjust')
    window.fontScale = parseFloat(percentage || '100%') / 100
  })
}
