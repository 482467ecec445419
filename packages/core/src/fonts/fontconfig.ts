import { BUNDLED_FONTS, SUBSTITUTE_FONT_FAMILY } from './bundled-font-catalog'

interface FontconfigPaths {
  fontDirectories: readonly string[]
  cacheDirectory: string
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}

/** Builds a `fonts.conf` that gives libass the fonts in `fontDirectories` and no system font. */
export function buildFontconfigXml({ fontDirectories, cacheDirectory }: FontconfigPaths): string {
  const families = new Set([SUBSTITUTE_FONT_FAMILY, ...BUNDLED_FONTS.map(({ family }) => family)])
  return [
    '<?xml version="1.0"?>',
    '<fontconfig>',
    ...fontDirectories.map((directory) => `<dir>${escapeXml(directory)}</dir>`),
    `<cachedir>${escapeXml(cacheDirectory)}</cachedir>`,
    // libass takes its fallback order from the generic family sans-serif.
    '<alias binding="strong"><family>sans-serif</family><prefer>',
    ...Array.from(families, (family) => `<family>${family}</family>`),
    '</prefer></alias>',
    '</fontconfig>',
  ].join('\n')
}
