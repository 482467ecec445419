// Runs one job and kills its own process group, FFmpeg included, when the job reaches a stage.
// Usage: fault-process.ts burn|merge STAGE DATA_DIRECTORY OUTPUT_DIRECTORY
import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import type { JobRequest } from '@subweld/core/jobs'
import { launchMediaQueue } from '../support/media-queue'
import { createFixtureRequest } from '../support/media-job-requests'

const [type, stage, dataDirectory, outputDirectory] = process.argv.slice(2)

/** The test starts this process as the leader of a new group. */
function killProcessGroup(): never {
  process.kill(-process.pid, 'SIGKILL')
  throw new Error('The process outlived SIGKILL.')
}

function injectFault({ services, getPath }: Awaited<ReturnType<typeof launchMediaQueue>>) {
  const { createEncoder, fileStore } = services
  const { move } = fileStore
  const fatalOutputName = { segment: 'segment-2.mp4', mux: 'output.mp4' }[stage]

  services.createEncoder = () => {
    const encoder = createEncoder()
    return {
      ...encoder,
      run(args, onProgress, onLogLine) {
        const isFatal = fatalOutputName && args.at(-1)!.endsWith(fatalOutputName)
        return encoder.run(args, isFatal ? killProcessGroup : onProgress, onLogLine)
      },
      probe(uri, args) {
        if (stage === 'verify' && uri.endsWith('output.mp4')) killProcessGroup()
        return encoder.probe(uri, args)
      },
    }
  }
  fileStore.move = async (sourceUri, destinationUri) => {
    await move(sourceUri, destinationUri)
    if (stage === 'between segments' && destinationUri.endsWith('segment-1.mp4')) killProcessGroup()
  }
  fileStore.copyToDirectory = async (sourceUri, _directoryUri, name) => {
    const bytes = fs.readFileSync(getPath(sourceUri))
    fs.writeFileSync(path.join(outputDirectory, name), bytes.subarray(0, bytes.length / 2))
    if (stage !== 'copy') throw new Error(`The job never reached the stage "${stage}".`)
    killProcessGroup()
  }
}

async function runUntilKilled() {
  const app = await launchMediaQueue(dataDirectory)
  const request = await createFixtureRequest(app.services, type as JobRequest['type'])
  injectFault(app)
  const uri = pathToFileURL(outputDirectory).href
  await app.runJob({ ...request, outputDirectory: { uri, name: 'Movies' } })
}

void runUntilKilled()
