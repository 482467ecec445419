import { router } from 'expo-router'
import Captions from 'lucide-react-native/icons/captions'
import Combine from 'lucide-react-native/icons/combine'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Landscape } from '@/components/Landscape'
import { colors, radii, spacing } from '@/theme/tokens'

export function EmptyHome() {
  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        <View aria-hidden style={styles.illustration}>
          <View style={[styles.frame, styles.sideFrame, styles.leftFrame]}>
            <Landscape paletteName="lake" />
          </View>
          <View style={[styles.frame, styles.sideFrame, styles.rightFrame]}>
            <Landscape paletteName="forest" />
          </View>
          <View style={[styles.frame, styles.centerFrame]}>
            <Landscape paletteName="dusk" />
            <AppText variant="chip" allowFontScaling={false} isCentered style={styles.caption}>
              Hello, world
            </AppText>
          </View>
        </View>
        <AppText role="heading" variant="title" isCentered>
          No jobs yet
        </AppText>
        <AppText color="secondary" isCentered style={styles.message}>
          Burn subtitles into a video or join clips. Everything happens on your phone.
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button icon={Captions} label="Burn subtitles" onPress={() => router.navigate('/burn')} />
        <Button
          variant="secondary"
          icon={Combine}
          label="Join videos"
          onPress={() => router.navigate('/merge')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  introduction: { alignItems: 'center', gap: spacing.sm },
  illustration: { width: 276, height: 124, alignItems: 'center', marginVertical: spacing.screen },
  frame: { overflow: 'hidden', borderRadius: radii.thumbnail },
  centerFrame: { width: 180, height: 114, boxShadow: '0 6px 24px rgba(0, 0, 0, 0.6)' },
  sideFrame: { position: 'absolute', top: 22, width: 132, height: 84 },
  leftFrame: { left: 0, transform: [{ rotate: '-9deg' }] },
  rightFrame: { right: 0, transform: [{ rotate: '9deg' }] },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: spacing.gap,
    left: 0,
    color: colors.warning,
  },
  message: { maxWidth: 290 },
  actions: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: spacing.gap, paddingTop: 32 },
})
