import fs from 'node:fs'
import path from 'node:path'
import { LICENCE_SECTIONS } from './licences'

const ROOT_DIRECTORY = path.resolve(__dirname, '../../../../..')
/** Subweld's own package, and the fonts, which have a section of their own. */
const UNLISTED_PACKAGE = /^@(subweld|expo-google-fonts)\//

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, directory, 'package.json'), 'utf8'))
}

/** A manifest names its repository by a URL of any scheme, or as `owner/name`. */
function getGitHubUrl({ repository }) {
  const [repositoryName] = (repository.url ?? repository)
    .replace(/\.git$/, '')
    .match(/[\w.-]+\/[\w.-]+$/)
  return `https://github.com/${repositoryName}`
}

test('lists every shipped package with the licence and repository of its manifest', () => {
  const packageNames = ['apps/mobile', 'packages/core']
    .flatMap((directory) => Object.keys(readManifest(directory).dependencies))
    .filter((name) => !UNLISTED_PACKAGE.test(name))
  const components = LICENCE_SECTIONS.flatMap((section) => section.components)

  const missingNames = packageNames.filter((name) => {
    const manifest = readManifest(`node_modules/${name}`)
    return !components.some(
      ({ licence, url }) => licence === manifest.license && url === getGitHubUrl(manifest),
    )
  })

  expect(missingNames).toEqual([])
})
