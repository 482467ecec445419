import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular'
import { Arimo_400Regular_Italic } from '@expo-google-fonts/arimo/400Regular_Italic'
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold'
import { GothicA1_400Regular } from '@expo-google-fonts/gothic-a1/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic'
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular'
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic'
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold'
import { Lora_700Bold_Italic } from '@expo-google-fonts/lora/700Bold_Italic'
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular'
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold'
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular'
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold'
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular'
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold'
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular'
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular'
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular'
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold'
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular'
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic'
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold'
import { Nunito_700Bold_Italic } from '@expo-google-fonts/nunito/700Bold_Italic'
import { Oswald_400Regular } from '@expo-google-fonts/oswald/400Regular'
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold'
import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular'
import { RobotoMono_400Regular_Italic } from '@expo-google-fonts/roboto-mono/400Regular_Italic'
import { RobotoMono_700Bold } from '@expo-google-fonts/roboto-mono/700Bold'
import { RobotoMono_700Bold_Italic } from '@expo-google-fonts/roboto-mono/700Bold_Italic'

/** The Metro asset of each of `BUNDLED_FONT_FILES`, by file name. */
export const BUNDLED_FONT_ASSETS: Record<string, number> = {
  'Inter_400Regular.ttf': Inter_400Regular,
  'Inter_400Regular_Italic.ttf': Inter_400Regular_Italic,
  'Inter_700Bold.ttf': Inter_700Bold,
  'Inter_700Bold_Italic.ttf': Inter_700Bold_Italic,
  'NotoSansSC_400Regular.ttf': NotoSansSC_400Regular,
  'NotoSansJP_400Regular.ttf': NotoSansJP_400Regular,
  'GothicA1_400Regular.ttf': GothicA1_400Regular,
  'NotoSansArabic_400Regular.ttf': NotoSansArabic_400Regular,
  'NotoSansArabic_700Bold.ttf': NotoSansArabic_700Bold,
  'NotoSansHebrew_400Regular.ttf': NotoSansHebrew_400Regular,
  'NotoSansHebrew_700Bold.ttf': NotoSansHebrew_700Bold,
  'NotoSansThai_400Regular.ttf': NotoSansThai_400Regular,
  'NotoSansThai_700Bold.ttf': NotoSansThai_700Bold,
  'NotoSansDevanagari_400Regular.ttf': NotoSansDevanagari_400Regular,
  'NotoSansDevanagari_700Bold.ttf': NotoSansDevanagari_700Bold,
  'Arimo_400Regular.ttf': Arimo_400Regular,
  'Arimo_700Bold.ttf': Arimo_700Bold,
  'Arimo_400Regular_Italic.ttf': Arimo_400Regular_Italic,
  'Lora_400Regular.ttf': Lora_400Regular,
  'Lora_400Regular_Italic.ttf': Lora_400Regular_Italic,
  'Lora_700Bold.ttf': Lora_700Bold,
  'Lora_700Bold_Italic.ttf': Lora_700Bold_Italic,
  'Nunito_400Regular.ttf': Nunito_400Regular,
  'Nunito_400Regular_Italic.ttf': Nunito_400Regular_Italic,
  'Nunito_700Bold.ttf': Nunito_700Bold,
  'Nunito_700Bold_Italic.ttf': Nunito_700Bold_Italic,
  'Oswald_400Regular.ttf': Oswald_400Regular,
  'Oswald_700Bold.ttf': Oswald_700Bold,
  'RobotoMono_400Regular.ttf': RobotoMono_400Regular,
  'RobotoMono_400Regular_Italic.ttf': RobotoMono_400Regular_Italic,
  'RobotoMono_700Bold.ttf': RobotoMono_700Bold,
  'RobotoMono_700Bold_Italic.ttf': RobotoMono_700Bold_Italic,
}
