import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { spacing } from '@/theme/tokens'

/** Window width divided by font scale, below which four columns would clip their values. */
const MIN_WIDTH_WITH_FOUR_COLUMNS = 360

interface Statistic {
  label: string
  /** Null while it is not known. */
  value: string | null
}

export function StatisticGrid({ statistics }: { statistics: Statistic[] }) {
  const { width, fontScale } = useWindowDimensions()
  const cellStyle = width / fontScale < MIN_WIDTH_WITH_FOUR_COLUMNS ? styles.half : styles.quarter
  return (
    <View style={styles.grid}>
      {statistics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value ?? 'not known yet'}`}
          style={cellStyle}
        >
          <AppText variant="caption" color="secondary">
            {label}
          </AppText>
          <AppText variant="header" color={value === null ? 'secondary' : 'primary'} isTabular>
            {value ?? '–'}
          </AppText>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap },
  half: { width: '50%' },
  quarter: { minWidth: '22%', flexGrow: 1 },
})
