import type { FileStore } from '../services'
import { getJobUris } from './job-files'

const MAX_LINE_COUNT = 200

export type JobLog = ReturnType<typeof createJobLog>

/** The last lines that one run logged. */
export function createJobLog(fileStore: FileStore, jobId: string) {
  const lines: string[] = []
  return {
    getLines: () => [...lines],
    append(line: string) {
      lines.push(line)
      if (lines.length > MAX_LINE_COUNT) lines.shift()
    },
    /** Never rejects: a log that cannot be written must not change the job's result. */
    save: () => fileStore.write(getJobUris(jobId).logUri, lines.join('\n')).catch(() => {}),
  }
}

export async function readSavedLog(fileStore: FileStore, jobId: string): Promise<string[]> {
  const { logUri } = getJobUris(jobId)
  const text = (await fileStore.getInfo(logUri)) ? await fileStore.readText(logUri) : ''
  return text === '' ? [] : text.split('\n')
}
