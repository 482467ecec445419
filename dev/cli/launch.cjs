// Runs main.ts from a cached bundle. Compiling its modules one by one on each start, as tsx does,
// takes longer than most commands.
const fs = require('node:fs')
const path = require('node:path')

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
// Two levels below the root, like dev/host, so that paths relative to __dirname still resolve.
const BUNDLE_PATH = path.join(ROOT_DIRECTORY, '.cache/cli/main.cjs')
const MANIFEST_PATH = `${BUNDLE_PATH}.json`

function getModifiedTime(filePath) {
  return fs.statSync(path.resolve(ROOT_DIRECTORY, filePath), { throwIfNoEntry: false })?.mtimeMs
}

function isBundleCurrent() {
  if (!fs.existsSync(MANIFEST_PATH)) return false
  const { builtAtMs, sourcePaths } = JSON.parse(fs.readFileSync(MANIFEST_PATH, 'utf8'))
  return sourcePaths.every((sourcePath) => getModifiedTime(sourcePath) < builtAtMs)
}

/** Another process may be loading the file. */
function writeAtomically(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true })
  fs.writeFileSync(`${filePath}.${process.pid}`, content)
  fs.renameSync(`${filePath}.${process.pid}`, filePath)
}

function buildBundle() {
  const builtAtMs = Date.now()
  const { outputFiles, metafile } = require('esbuild').buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    platform: 'node',
    // It loads a native addon from its own directory.
    external: ['fs-native-extensions'],
    metafile: true,
    write: false,
  })
  const sourcePaths = [__filename, 'package-lock.json', ...Object.keys(metafile.inputs)]
  writeAtomically(BUNDLE_PATH, outputFiles[0].contents)
  writeAtomically(MANIFEST_PATH, JSON.stringify({ builtAtMs, sourcePaths }))
}

if (!isBundleCurrent()) buildBundle()
require(BUNDLE_PATH)
