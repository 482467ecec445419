import { chromium, type Browser } from 'playwright-core'
import which from 'which'
import { findFfmpegProblem } from '../host/server/ffmpeg-check'
import { buildBundle, startMetro } from '../host/server/metro'
import { generateSamples } from '../samples/generate-samples'

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

interface Bundler {
  origin: string
  close(): Promise<void>
}

export function launchBrowser(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH.')
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] })
}

/** Builds the samples and the bundle, on the Metro at `METRO_URL` or else on a new one. */
export async function prepareApp(): Promise<Bundler> {
  const ffmpegProblem = findFfmpegProblem()
  if (ffmpegProblem) throw new Error(ffmpegProblem)
  const bundler = process.env.METRO_URL
    ? { origin: new URL(process.env.METRO_URL).origin, close: async () => {} }
    : await startMetro()
  try {
    await Promise.all([buildBundle(bundler.origin), generateSamples()])
  } catch (error) {
    await bundler.close()
    throw error
  }
  return bundler
}
