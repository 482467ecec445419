import { z } from 'zod'
import { DOCUMENTS_DIRECTORY_URI } from '../files'
import type { FileStore } from '../services'
import { parseRecord, serializeRecord } from '../storage'
import type { Job } from './job'
import { getJobUris } from './job-files'
import type { JobOutput } from './job-transitions'
import { findAvailableFileName } from './output-name'

const PUBLICATION_FORMAT = {
  version: 1,
  schema: z.object({
    directoryUri: z.string(),
    fileName: z.string(),
    sizeBytes: z.int(),
    posterUri: z.string().nullable(),
  }),
}

/**
 * Written just before the rename that makes the output visible. If the process dies before the job
 * is recorded as succeeded, launch finds the video from it.
 */
type Publication = z.infer<typeof PUBLICATION_FORMAT.schema>

/** The verified output, in the job's work directory. */
interface StagedOutput {
  uri: string
  sizeBytes: number
  posterUri: string | null
}

/** The leading dot hides the file from galleries and file browsers. */
function getPartialFileName(job: Job): string {
  return `.subweld-${job.id}.partial`
}

/** Matches by prefix, because a document provider may add an extension. */
async function listPartialCopies(fileStore: FileStore, job: Job) {
  const entries = job.outputDirectory && (await fileStore.listDirectory(job.outputDirectory.uri))
  return (entries ?? []).filter(({ name }) => name.startsWith(getPartialFileName(job)))
}

/** Deletes what an unfinished copy left in the user-chosen directory, if that can be reached. */
export async function deletePartialCopies(fileStore: FileStore, job: Job): Promise<void> {
  const entries = await listPartialCopies(fileStore, job)
  await Promise.allSettled(entries.map(({ uri }) => fileStore.delete(uri)))
}

function describePublication(job: Job, publication: Publication, outputUri: string): JobOutput {
  return {
    outputUri,
    outputFileName: publication.fileName,
    outputBytes: publication.sizeBytes,
    isOutputRedirected:
      !!job.outputDirectory && job.outputDirectory.uri !== publication.directoryUri,
    posterUri: publication.posterUri,
  }
}

async function beginPublication(
  fileStore: FileStore,
  job: Job,
  { sizeBytes, posterUri }: StagedOutput,
  directoryUri: string,
): Promise<Publication> {
  const entries = await fileStore.listDirectory(directoryUri)
  if (!entries) throw new Error(`Cannot list the output directory "${directoryUri}".`)
  const existingFileNames = entries.map(({ name }) => name)
  const fileName = findAvailableFileName(job.name, job.settings.container, existingFileNames)
  const publication = { directoryUri, fileName, sizeBytes, posterUri }
  const text = serializeRecord(publication, PUBLICATION_FORMAT.version)
  await fileStore.write(getJobUris(job.id).publicationUri, text)
  return publication
}

async function moveToDocuments(fileStore: FileStore, job: Job, stagedOutput: StagedOutput) {
  await fileStore.createDirectory(DOCUMENTS_DIRECTORY_URI)
  const publication = await beginPublication(fileStore, job, stagedOutput, DOCUMENTS_DIRECTORY_URI)
  const outputUri = `${DOCUMENTS_DIRECTORY_URI}/${publication.fileName}`
  await fileStore.move(stagedOutput.uri, outputUri)
  return describePublication(job, publication, outputUri)
}

async function copyToDirectory(
  fileStore: FileStore,
  job: Job,
  stagedOutput: StagedOutput,
  { directoryUri, signal }: { directoryUri: string; signal: AbortSignal },
) {
  await deletePartialCopies(fileStore, job)
  const partialUri = await fileStore.copyToDirectory(
    stagedOutput.uri,
    directoryUri,
    getPartialFileName(job),
  )
  if (signal.aborted) throw new Error('The run was aborted during the copy.')
  const copiedBytes = (await fileStore.getInfo(partialUri))?.sizeBytes ?? 0
  if (copiedBytes !== stagedOutput.sizeBytes) {
    throw new Error(`The copy has ${copiedBytes} bytes, expected ${stagedOutput.sizeBytes}.`)
  }
  const publication = await beginPublication(fileStore, job, stagedOutput, directoryUri)
  const outputUri = await fileStore.rename(partialUri, publication.fileName)
  return describePublication(job, publication, outputUri)
}

/**
 * Makes the staged output appear, whole and under an unused name, in the job's output directory, or
 * in app documents when that directory cannot take it.
 */
export async function publishOutput(
  fileStore: FileStore,
  job: Job,
  stagedOutput: StagedOutput,
  { signal, onLogLine }: { signal: AbortSignal; onLogLine(line: string): void },
): Promise<JobOutput> {
  const directoryUri = job.outputDirectory?.uri
  if (directoryUri) {
    try {
      return await copyToDirectory(fileStore, job, stagedOutput, { directoryUri, signal })
    } catch (error) {
      await deletePartialCopies(fileStore, job)
      if (signal.aborted) throw error
      onLogLine(`Cannot write to the output directory; using app documents. ${String(error)}`)
    }
  }
  return moveToDocuments(fileStore, job, stagedOutput)
}

/** Returns the output of a job found running at launch, if its rename had already happened. */
export async function findPublishedOutput(
  fileStore: FileStore,
  job: Job,
): Promise<JobOutput | null> {
  const { publicationUri } = getJobUris(job.id)
  if (!(await fileStore.getInfo(publicationUri))) return null
  const publication = parseRecord(await fileStore.readText(publicationUri), PUBLICATION_FORMAT)
  if (!publication) return null
  const entries = await fileStore.listDirectory(publication.directoryUri)
  const entry = entries?.find(({ name }) => name === publication.fileName)
  const info = entry && (await fileStore.getInfo(entry.uri))
  return entry && info?.sizeBytes === publication.sizeBytes
    ? describePublication(job, publication, entry.uri)
    : null
}
