import type { ComponentProps } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radii } from '@/theme/tokens'
import { Button } from './Button'

/** The button at the end of a list that adds an item to it. */
export function DashedButton(props: Omit<ComponentProps<typeof Button>, 'variant' | 'style'>) {
  return <Button variant="tinted" style={styles.dashed} {...props} />
}

const styles = StyleSheet.create({
  dashed: {
    borderStyle: 'dashed',
    borderColor: colors.strongBorder,
    borderRadius: radii.card,
    backgroundColor: 'transparent',
  },
})
