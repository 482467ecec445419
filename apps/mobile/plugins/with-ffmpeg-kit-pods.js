const fs = require('node:fs')
const path = require('node:path')
const { withBuildProperties } = require('expo-build-properties')
const { withDangerousMod } = require('expo/config-plugins')

// Keep in step with the Android artifact in modules/media-encoder/android/build.gradle.
const VERSION = '9.1.1'
const REPOSITORY_URL = 'https://github.com/sk3llo/ffmpeg_kit_flutter'
/** The SHA-256 of each archive, from Package.swift in that repository. */
const CHECKSUMS = {
  ffmpegkit: '47e647eba7c0bdf93aa9584fc30168b6b67006c0f58dc45da636d8a1904dbd54',
  libavcodec: '8ff002ecac87e0322402875a4d573d71f8dfa54cc3eecb485373adeae60c5b41',
  libavdevice: '39962f58245a80468e86a4c9f35e14e65704adda39a788c303665a89aca84d0a',
  libavfilter: '68cf093271a02a14db11406d941b66abf651be0284466f5a86e12c5ddbfd7668',
  libavformat: '19fb96ddf60ea6f42e433813b55571a6e12324f7ca4a2a6326e6099f109fba05',
  libavutil: '327f39116c8409af36b8b87b584ea8151bcc8c9d908a1d6f8327d9c010231a3e',
  libswresample: '107af352d07de4722b727d5abb0d2c633ad57c638ca85263b0ca031e266212d4',
  libswscale: '83ffbbb9e1bd6f44ff1102b8f00cca21d6fc0c74b431005edd2428edfc6caf51',
}
const PODSPEC_DIRECTORY = 'FFmpegKit'

const getPodName = (framework) => `FFmpegKit-${framework}`
const getPodspecPath = (framework) => `${PODSPEC_DIRECTORY}/${getPodName(framework)}.podspec.json`

function buildPodspec(framework) {
  const libraries = Object.keys(CHECKSUMS).filter((name) => name !== 'ffmpegkit')
  const dependencies = framework === 'ffmpegkit' ? libraries : []
  return {
    name: getPodName(framework),
    version: VERSION,
    summary: `The ${framework} framework of FFmpegKit.`,
    homepage: REPOSITORY_URL,
    authors: 'The FFmpeg and FFmpegKit developers',
    license: 'GPL-3.0',
    platforms: { ios: '15.0' },
    source: {
      http: `${REPOSITORY_URL}/releases/download/${VERSION}-full-gpl/${framework}.xcframework.zip`,
      sha256: CHECKSUMS[framework],
    },
    vendored_frameworks: `${framework}.xcframework`,
    dependencies: Object.fromEntries(dependencies.map((name) => [getPodName(name), []])),
  }
}

/**
 * Declares FFmpegKit's frameworks to CocoaPods, which downloads and verifies them during
 * `pod install`. A pod has one source archive, so each framework is a pod.
 */
module.exports = function withFfmpegKitPods(config) {
  const frameworks = Object.keys(CHECKSUMS)
  const extraPods = frameworks.map((framework) => ({
    name: getPodName(framework),
    podspec: getPodspecPath(framework),
  }))

  function writePodspecs(modConfig) {
    const iosDirectory = modConfig.modRequest.platformProjectRoot
    fs.mkdirSync(path.join(iosDirectory, PODSPEC_DIRECTORY), { recursive: true })
    for (const framework of frameworks) {
      const podspec = JSON.stringify(buildPodspec(framework), null, 2)
      fs.writeFileSync(path.join(iosDirectory, getPodspecPath(framework)), podspec)
    }
    return modConfig
  }

  return withDangerousMod(withBuildProperties(config, { ios: { extraPods } }), [
    'ios',
    writePodspecs,
  ])
}
