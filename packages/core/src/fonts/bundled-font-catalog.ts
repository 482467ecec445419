interface BundledFontFamily {
  family: string
  /** The npm package that holds the files, below `@expo-google-fonts`. */
  packageName: string
  /** The package's directory for each face. */
  variants: readonly string[]
  licence: string
  /** A few words for the font picker. Null for a font that only supplies missing characters. */
  description: string | null
}

const OFL = 'SIL Open Font License 1.1'
const REGULAR = ['400Regular']
const WITH_BOLD = ['400Regular', '700Bold']
const WITH_ITALIC = ['400Regular', '400Regular_Italic', '700Bold', '700Bold_Italic']

function defineFamily(
  family: string,
  variants: readonly string[],
  description: string | null = null,
): BundledFontFamily {
  const packageName = family.toLowerCase().replaceAll(' ', '-')
  return { family, packageName, variants, licence: OFL, description }
}

export const DEFAULT_FONT_FAMILY = 'Inter'
/** Draws the text of an ASS file whose font is missing. It has the glyph widths of Arial. */
export const SUBSTITUTE_FONT_FAMILY = 'Arimo'
export const JAPANESE_FONT_FAMILY = 'Noto Sans JP'

/** A character that the chosen font lacks comes from the first of these that has it. */
export const BUNDLED_FONTS: readonly BundledFontFamily[] = [
  defineFamily(DEFAULT_FONT_FAMILY, WITH_ITALIC, 'Sans serif'),
  defineFamily('Noto Sans SC', REGULAR),
  defineFamily(JAPANESE_FONT_FAMILY, REGULAR),
  defineFamily('Gothic A1', REGULAR),
  defineFamily('Noto Sans Arabic', WITH_BOLD),
  defineFamily('Noto Sans Hebrew', WITH_BOLD),
  defineFamily('Noto Sans Thai', WITH_BOLD),
  defineFamily('Noto Sans Devanagari', WITH_BOLD),
  defineFamily(SUBSTITUTE_FONT_FAMILY, [...WITH_BOLD, '400Regular_Italic'], 'Like Arial'),
  defineFamily('Lora', WITH_ITALIC, 'Serif'),
  defineFamily('Nunito', WITH_ITALIC, 'Rounded'),
  defineFamily('Oswald', WITH_BOLD, 'Condensed'),
  defineFamily('Roboto Mono', WITH_ITALIC, 'Monospaced'),
]

export interface BundledFontFile {
  family: string
  fileName: string
  /** The specifier by which Node and Metro resolve the file. */
  modulePath: string
}

export const BUNDLED_FONT_FILES: readonly BundledFontFile[] = BUNDLED_FONTS.flatMap(
  ({ family, packageName, variants }) =>
    variants.map((variant) => {
      const fileName = `${family.replaceAll(' ', '')}_${variant}.ttf`
      const modulePath = `@expo-google-fonts/${packageName}/${variant}/${fileName}`
      return { family, fileName, modulePath }
    }),
)
