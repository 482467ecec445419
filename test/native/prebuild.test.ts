import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import plist from 'plist'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { runAutolinking } from './autolinking'
import { APP_DIRECTORY, MODULES_DIRECTORY } from './native-sources'

const PROJECT_FILES = ['app.json', 'app.config.ts', 'package.json', 'assets', 'plugins']

let projectDirectory
const readProjectFile = (name) => fs.readFileSync(path.join(projectDirectory, name), 'utf8')

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'subweld-prebuild-'))
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    })
  }
  const nodeModulesDirectory = path.resolve(APP_DIRECTORY, '../../node_modules')
  fs.symlinkSync(nodeModulesDirectory, path.join(projectDirectory, 'node_modules'))
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, APP_VARIANT: '', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  })
}, 120_000)

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }))

function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    (module) => module.projects,
  )
  const libraries = Object.values(runAutolinking('react-native-config', 'android').dependencies)
  return [...expoProjects, ...libraries.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'))
}

/** Merges as Gradle does, except for the manifests inside the Maven artifacts that it downloads. */
function mergePermissions(manifests) {
  const elements = manifests.join('').match(/<uses-permission\b[^>]*>/g)
  const getName = (element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)[1]
  const permissions = new Set(elements.map(getName))
  for (const element of elements) {
    if (element.includes('tools:node="remove"')) permissions.delete(getName(element))
  }
  return [...permissions].sort()
}

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml')

  test('requests only the permissions that the app uses', () => {
    expect(mergePermissions([readManifest(), ...readLibraryManifests()])).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'FOREGROUND_SERVICE_MEDIA_PROCESSING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('requests storage access only up to Android 12', () => {
    expect(readManifest()).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"')
  })

  test('keeps videos and work files out of backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"')
  })

  test('names the icon of the progress notification', () => {
    expect(readManifest()).toContain('"expo.modules.notifications.default_notification_icon"')
  })
})

describe('iOS', () => {
  const readInfoPlist = () => plist.parse(readProjectFile('ios/Subweld/Info.plist'))

  test('asks only for the photo library, in its own words', () => {
    const descriptions = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    )

    expect(Object.fromEntries(descriptions)).toEqual({
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Subweld adds/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Subweld opens/),
      // expo-dev-client's, which one of its build phases removes from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    })
  })

  test('has no entitlement', () => {
    expect(plist.parse(readProjectFile('ios/Subweld/Subweld.entitlements'))).toEqual({})
  })

  test('shows finished videos in the Files app', () => {
    expect(readInfoPlist()).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    })
  })

  test('permits the continued-processing task', () => {
    expect(readInfoPlist()).toMatchObject({
      BGTaskSchedulerPermittedIdentifiers: ['$(PRODUCT_BUNDLE_IDENTIFIER).encoding.*'],
      UIBackgroundModes: ['processing'],
    })
  })

  function readPodspecs() {
    const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'))
    const pods = JSON.parse(properties['apple.extraPods'])
    return pods.map(({ podspec }) => JSON.parse(readProjectFile(`ios/${podspec}`)))
  }

  test('downloads each of the eight FFmpegKit frameworks over HTTPS, with a checksum', () => {
    const expectedSource = {
      http: expect.stringMatching(/^https:.+\.xcframework\.zip$/),
      sha256: expect.stringMatching(/^[\da-f]{64}$/),
    }

    expect(readPodspecs().map(({ source }) => source)).toEqual(Array(8).fill(expectedSource))
  })

  test('declares the pod on which the encoder module depends', () => {
    const podspecPath = path.join(MODULES_DIRECTORY, 'media-encoder/ios/MediaEncoder.podspec')
    const [, podName] = /dependency '(FFmpegKit[^']*)'/.exec(fs.readFileSync(podspecPath, 'utf8'))

    expect(readPodspecs().map(({ name }) => name)).toContain(podName)
  })
})
