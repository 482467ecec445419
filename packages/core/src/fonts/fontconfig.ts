import { BUNDLED_FONTS } from './bundled-font-catalog'

interface FontconfigPaths {
  fontDirectories: readonly string[]
  cacheDirectory: string
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
}

/** Builds a `fonts.conf` that gives libass the fonts in `fontDirectories` and no system font. */
export function buildFontconfigXml({ fontDirectories, cacheDirectory }: FontconfigPaths): string {
  return [
    '<?xml version="1.0"?>',
    '<fontconfig>',
    ...fontDirectories.map((directory) => `<dir>${escapeXml(directory)}</dir>`),
    `<cachedir>${escapeXml(cacheDirectory)}</cachedir>`,
    // libass takes its fallback order from the generic family sans-serif.
    '<alias binding="strong"><family>sans-serif</family><prefer>',
    ...BUNDLED_FONTS.map(({ family }) => `<family>${family}</family>`),
    '</prefer></alias>',
    '</fontconfig>',
  ].join('\n')
}
