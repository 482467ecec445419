import { createDocumentPath, runWithOpenDocuments } from './document-inputs'

const DOCUMENT_URI = "content://provider/document/primary%3AIt's%27.mp4"
const DOCUMENT_PATH = createDocumentPath(DOCUMENT_URI)

function createAccess(files = {}) {
  let nextDescriptor = 40
  return {
    files,
    openFileDescriptor: jest.fn(async () => nextDescriptor++),
    closeFileDescriptor: jest.fn(async () => {}),
    readTextFile: async (path) => files[path],
    writeTextFile: async (path, text) => void (files[path] = text),
  }
}

const resolveArguments = (access, args) => runWithOpenDocuments(access, args, async (all) => all)

test('opens the exact URI that was picked', async () => {
  const access = createAccess()

  await resolveArguments(access, ['-i', DOCUMENT_PATH])

  expect(access.openFileDescriptor).toHaveBeenCalledWith(DOCUMENT_URI)
})

test('gives each use of a document its own descriptor', async () => {
  const args = ['-ss', '1', '-i', DOCUMENT_PATH, '-i', DOCUMENT_PATH, '/out.mp4']

  expect((await resolveArguments(createAccess(), args)).join(' ')).toBe(
    '-ss 1 -fd 40 -i fd: -fd 41 -i fd: /out.mp4',
  )
})

test('leaves a command on app files as it is', async () => {
  const args = ['-f', 'concat', '-i', '/list', '-i', '/audio.mp4', '-f', 'mp4', '/out.mp4']

  expect(await resolveArguments(createAccess({ '/list': "file '/a.mp4'\n" }), args)).toEqual(args)
})

test('points a concat input at a list of descriptors', async () => {
  const access = createAccess({ '/list': `file '${DOCUMENT_PATH}'\nduration 2\nfile '/b.mp4'\n` })

  const args = await resolveArguments(access, ['-f', 'concat', '-i', '/list'])

  expect(args.join(' ')).toBe('-f concat -protocol_whitelist file,fd -i /list.resolved')
  expect(access.files['/list.resolved']).toBe(
    "file 'fd:'\noption fd 40\nduration 2\nfile '/b.mp4'\n",
  )
})

test('closes the descriptors only after the command has ended', async () => {
  const access = createAccess()

  await runWithOpenDocuments(access, ['-i', DOCUMENT_PATH], async () => {
    await Promise.resolve()
    expect(access.closeFileDescriptor).not.toHaveBeenCalled()
  })

  expect(access.closeFileDescriptor.mock.calls).toEqual([[40]])
})

test('closes earlier descriptors when a later document cannot be opened', async () => {
  const access = createAccess()
  access.openFileDescriptor.mockResolvedValueOnce(7).mockRejectedValueOnce(new Error('Deleted'))

  const result = resolveArguments(access, ['-i', DOCUMENT_PATH, '-i', DOCUMENT_PATH])

  await expect(result).rejects.toThrow('Deleted')
  expect(access.closeFileDescriptor.mock.calls).toEqual([[7]])
})
