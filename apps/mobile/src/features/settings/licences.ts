import { BUNDLED_FONTS } from '@subweld/core/fonts'

interface LicensedComponent {
  name: string
  licence: string
  /** The page with the component's source and licence text. */
  url: string
}

function createGitHubComponent(name: string, licence: string, repository: string) {
  return { name, licence, url: `https://github.com/${repository}` }
}

export const GPL_URL = 'https://www.gnu.org/licenses/gpl-3.0.html'

const ENGINE_COMPONENTS: LicensedComponent[] = [
  { name: 'FFmpeg', licence: 'GPL-3.0, as built', url: 'https://ffmpeg.org/legal.html' },
  createGitHubComponent('FFmpegKit', 'GPL-3.0, as built', 'sk3llo/ffmpeg-kit'),
  { name: 'x264', licence: 'GPL-2.0 or later', url: 'https://code.videolan.org/videolan/x264' },
  {
    name: 'x265',
    licence: 'GPL-2.0 or later',
    url: 'https://bitbucket.org/multicoreware/x265_git',
  },
  createGitHubComponent('libass', 'ISC', 'libass/libass'),
  { name: 'FreeType', licence: 'FreeType License', url: 'https://freetype.org/license.html' },
  createGitHubComponent('HarfBuzz', 'Old MIT', 'harfbuzz/harfbuzz'),
  createGitHubComponent('FriBidi', 'LGPL-2.1 or later', 'fribidi/fribidi'),
  {
    name: 'Fontconfig',
    licence: 'MIT-style',
    url: 'https://gitlab.freedesktop.org/fontconfig/fontconfig',
  },
]

const FONT_COMPONENTS: LicensedComponent[] = BUNDLED_FONTS.map(({ family, licence }) => ({
  name: family,
  licence,
  url: `https://fonts.google.com/specimen/${family.replaceAll(' ', '+')}/license`,
})).sort((first, second) => first.name.localeCompare(second.name))

const LIBRARY_COMPONENTS: LicensedComponent[] = [
  createGitHubComponent('React', 'MIT', 'facebook/react'),
  createGitHubComponent('React Native', 'MIT', 'facebook/react-native'),
  createGitHubComponent('Expo', 'MIT', 'expo/expo'),
  createGitHubComponent('Reanimated', 'MIT', 'software-mansion/react-native-reanimated'),
  createGitHubComponent('Gesture Handler', 'MIT', 'software-mansion/react-native-gesture-handler'),
  createGitHubComponent('Async Storage', 'MIT', 'react-native-async-storage/async-storage'),
  createGitHubComponent('Lucide', 'ISC', 'lucide-icons/lucide'),
  createGitHubComponent('Zustand', 'MIT', 'pmndrs/zustand'),
  createGitHubComponent('Zod', 'MIT', 'colinhacks/zod'),
  createGitHubComponent('date-fns', 'MIT', 'date-fns/date-fns'),
]

export const LICENCE_SECTIONS = [
  { title: 'Video engine', components: ENGINE_COMPONENTS },
  { title: 'Fonts', components: FONT_COMPONENTS },
  { title: 'Libraries', components: LIBRARY_COMPONENTS },
]
