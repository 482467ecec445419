import { Redirect } from 'expo-router'
import { useStore } from 'zustand'
import { StyleScreen } from '@/features/subtitle-style/StyleScreen'
import { useStores } from '@/stores/stores-context'

export default function BurnStyleRoute() {
  const { burnDraft } = useStores()
  const video = useStore(burnDraft, (state) => state.video)
  const document = useStore(burnDraft, (state) => state.document)
  if (!video || !document?.valid) return <Redirect href="/burn" />
  return <StyleScreen video={video} document={document} />
}
