import type { Services } from '@subweld/core/services'
import { findFontProblems } from '@subweld/core/subtitle-rendering'
import type { SubtitleDocument } from '@subweld/core/subtitles'

type FontCheck = Omit<Parameters<typeof findFontProblems>[1], 'style'>

/** Returns the document with its missing fonts and characters among its problems. */
export async function addFontProblems(
  services: Services,
  fontCheck: FontCheck,
): Promise<SubtitleDocument> {
  const { document } = fontCheck
  if (!document.valid) return document
  // The check fails only when the video's attached fonts cannot be read, which Start reports.
  const fontProblems = await findFontProblems(services, { ...fontCheck, style: null }).catch(
    () => [],
  )
  return {
    ...document,
    problems: [...document.problems, ...fontProblems].sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
    valid: fontProblems.every(({ severity }) => severity !== 'error'),
  }
}
