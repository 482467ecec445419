import { isAppUri } from '@subweld/core/files'
import type { Job } from '@subweld/core/jobs'
import type { FileExporter, Services } from '@subweld/core/services'

interface JobOutput {
  uri: string
  fileName: string
}

/** Returns null before the job succeeds, and after Delete output. */
export function getJobOutput({ outputUri, outputFileName }: Job): JobOutput | null {
  return outputUri && outputFileName ? { uri: outputUri, fileName: outputFileName } : null
}

/** Whether the output is where no file browser can show it, so only its job leads to it. */
export function isOutputPrivate(fileExporter: FileExporter, { outputUri }: Job): boolean {
  return outputUri !== null && isAppUri(outputUri) && !fileExporter.canBrowseAppDocuments
}

export async function hasOutputFile({ fileStore }: Services, job: Job): Promise<boolean> {
  return job.outputUri !== null && (await fileStore.getInfo(job.outputUri)) !== null
}

export async function saveOutputToPhotos(fileExporter: FileExporter, job: Job): Promise<void> {
  const output = getJobOutput(job)
  if (output) await fileExporter.saveToPhotos(output.uri, output.fileName)
}

export function getSuccessTitle(job: Job): string {
  return job.type === 'burn' ? 'Subtitles burned in' : 'Videos joined'
}
