import os from 'node:os'
import { UserFacingError } from '@subweld/core/errors'
import { loadSubtitle } from '@subweld/core/subtitles'
import { createHostFileStore } from '../host/host-file-store'
import { describeFile } from './describe-file'

async function validateFile(file: string, options: { encoding?: string }) {
  // Validation writes nothing, so any directory can stand for the app's container.
  const services = { fileStore: createHostFileStore(os.tmpdir()) }
  try {
    const document = await loadSubtitle(services, describeFile(file), options)
    const { format, encoding, cueCount, valid, problems } = document
    return { file, format, encoding, cueCount, valid, problems }
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error
    const report = { file, format: null, encoding: null, cueCount: 0, valid: false, problems: [] }
    return { ...report, error: error.message }
  }
}

export async function runValidateCommand(files: string[], options: { encoding?: string }) {
  for (const file of files) {
    const report = await validateFile(file, options)
    console.log(JSON.stringify(report))
    if (!report.valid) process.exitCode = 1
  }
}
