import { TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import type { Services } from '@subweld/core/services'
import { serializeSubtitle, type SubtitleDocument } from '@subweld/core/subtitles'

/** Without it, older players read UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF'

/** Opens the share sheet with the corrected file, as UTF-8. The timing shift is not applied. */
export async function shareSubtitle(
  { fileStore, fileExporter, createId }: Services,
  document: SubtitleDocument,
): Promise<void> {
  const uri = `${TEMPORARY_DIRECTORY_URI}/${createId()}.${document.format}`
  await fileStore.write(uri, BYTE_ORDER_MARK + serializeSubtitle(document))
  const baseName = document.name.replace(/\.[^.]*$/, '')
  await fileExporter.shareFile(uri, `${baseName}_fixed.${document.format}`)
}
