import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme/tokens'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

interface SearchFieldProps {
  label: string
  query: string
  onChangeQuery: (query: string) => void
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps) {
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      icon={Search}
      returnKeyType="search"
      value={query}
      onChangeText={onChangeQuery}
      accessory={
        query !== '' && (
          <IconButton
            icon={X}
            accessibilityLabel="Clear search"
            onPress={() => onChangeQuery('')}
            style={styles.clearButton}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } })
