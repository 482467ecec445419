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
    '</fontconfig>',
  ].join('\n')
}
