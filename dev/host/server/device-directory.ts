import fs from 'node:fs'
import path from 'node:path'
import { generateSamples, SAMPLES_DIRECTORY } from '../../samples/generate-samples'
import {
  DEVICE_DIRECTORY_NAME,
  PHOTOS_DIRECTORY_NAME,
  PICKABLE_DIRECTORY_NAMES,
  SAMPLES_DIRECTORY_NAME,
} from './host-api'

/** Creates the directories that the preview's pickers show, and returns that of the samples. */
export async function prepareDeviceDirectory(dataDirectory: string): Promise<string> {
  const deviceDirectory = path.resolve(dataDirectory, DEVICE_DIRECTORY_NAME)
  for (const name of [PHOTOS_DIRECTORY_NAME, ...PICKABLE_DIRECTORY_NAMES]) {
    fs.mkdirSync(path.join(deviceDirectory, name), { recursive: true })
  }
  await generateSamples()
  const samplesDirectory = path.join(deviceDirectory, SAMPLES_DIRECTORY_NAME)
  // A job treats an input with a new modification time as a changed file.
  fs.cpSync(SAMPLES_DIRECTORY, samplesDirectory, { recursive: true, preserveTimestamps: true })
  return samplesDirectory
}
