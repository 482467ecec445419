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

/** The repositories are those from which FFmpegKit's `scripts/source.sh` builds. */
const ENGINE_COMPONENTS: LicensedComponent[] = [
  createGitHubComponent('FFmpeg', 'GPL-3.0, as built', 'FFmpeg/FFmpeg'),
  createGitHubComponent('FFmpegKit', 'GPL-3.0, as built', 'sk3llo/ffmpeg-kit'),
  createGitHubComponent('x264', 'GPL-2.0 or later', 'arthenica/x264'),
  createGitHubComponent('x265', 'GPL-2.0 or later', 'arthenica/x265'),
  createGitHubComponent('libass', 'ISC', 'arthenica/libass'),
  createGitHubComponent('FreeType', 'FreeType License', 'arthenica/freetype2'),
  createGitHubComponent('HarfBuzz', 'Old MIT', 'harfbuzz/harfbuzz'),
  createGitHubComponent('FriBidi', 'LGPL-2.1 or later', 'arthenica/fribidi'),
  {
    name: 'Fontconfig',
    licence: 'MIT-style',
    url: 'https://gitlab.freedesktop.org/fontconfig/fontconfig',
  },
  {
    name: 'Other libraries in FFmpegKit',
    licence: 'dav1d, libvpx, Opus and more, each under its own licence',
    url: 'https://github.com/sk3llo/ffmpeg-kit#9-packages',
  },
]

const FONT_COMPONENTS: LicensedComponent[] = BUNDLED_FONTS.map(({ family, licence }) => ({
  name: family,
  licence,
  url: `https://fonts.google.com/specimen/${family.replaceAll(' ', '+')}`,
})).sort((first, second) => first.name.localeCompare(second.name))

const LIBRARY_COMPONENTS: LicensedComponent[] = [
  createGitHubComponent('Async Storage', 'MIT', 'react-native-async-storage/async-storage'),
  createGitHubComponent('chardet', 'MIT', 'runk/node-chardet'),
  createGitHubComponent('color-name', 'MIT', 'colorjs/color-name'),
  createGitHubComponent('date-fns', 'MIT', 'date-fns/date-fns'),
  createGitHubComponent(
    'Draggable FlatList',
    'MIT',
    'computerjazz/react-native-draggable-flatlist',
  ),
  createGitHubComponent('entities', 'BSD-2-Clause', 'fb55/entities'),
  createGitHubComponent('Exodus Bytes', 'MIT', 'ExodusOSS/bytes'),
  createGitHubComponent('Expo', 'MIT', 'expo/expo'),
  createGitHubComponent('Gesture Handler', 'MIT', 'software-mansion/react-native-gesture-handler'),
  createGitHubComponent('Get Random Values', 'MIT', 'LinusU/react-native-get-random-values'),
  createGitHubComponent('iso-639-2', 'MIT', 'wooorm/iso-639-2'),
  createGitHubComponent(
    'Keyboard Controller',
    'MIT',
    'kirillzyusko/react-native-keyboard-controller',
  ),
  createGitHubComponent('Lucide', 'ISC', 'lucide-icons/lucide'),
  createGitHubComponent('opentype.js', 'MIT', 'opentypejs/opentype.js'),
  createGitHubComponent('p-limit', 'MIT', 'sindresorhus/p-limit'),
  createGitHubComponent('React', 'MIT', 'facebook/react'),
  createGitHubComponent('React Native', 'MIT', 'react/react-native'),
  createGitHubComponent('React Native Picker', 'MIT', 'react-native-picker/picker'),
  createGitHubComponent('React Native Screens', 'MIT', 'software-mansion/react-native-screens'),
  createGitHubComponent('React Native Slider', 'MIT', 'callstack/react-native-slider'),
  createGitHubComponent('React Native SVG', 'MIT', 'react-native-community/react-native-svg'),
  createGitHubComponent(
    'Reanimated and Worklets',
    'MIT',
    'software-mansion/react-native-reanimated',
  ),
  createGitHubComponent('Safe Area Context', 'MIT', 'AppAndFlow/react-native-safe-area-context'),
  createGitHubComponent('uuid', 'MIT', 'uuidjs/uuid'),
  createGitHubComponent('Zod', 'MIT', 'colinhacks/zod'),
  createGitHubComponent('Zustand', 'MIT', 'pmndrs/zustand'),
]

export const LICENCE_SECTIONS = [
  { title: 'Video engine', components: ENGINE_COMPONENTS },
  { title: 'Fonts', components: FONT_COMPONENTS },
  { title: 'Libraries', components: LIBRARY_COMPONENTS },
]
