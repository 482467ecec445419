import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { reportFontScale } from './preview/font-scale'
import { Preview } from './preview/Preview'

reportFontScale()
registerRootComponent(Preview)
