import { INPUTS_DIRECTORY_URI, TEMPORARY_DIRECTORY_URI } from '@subweld/core/files'
import {
  AccessDeniedError,
  type FilePicker,
  type FileStore,
  type PickedDirectory,
  type PickedFile,
} from '@subweld/core/services'
import { PICKABLE_DIRECTORY_NAMES, SAMPLES_DIRECTORY_NAME } from '../../host/server/host-api'
import { getPosterName, SAMPLE_SUBTITLES, SAMPLE_VIDEOS } from '../../samples/catalog'
import { getFileUrl, uploadFile } from '../host-client'
import { DirectoryList } from '../sheets/DirectoryList'
import { FileChooser, type FileChooserOptions, type FileSelection } from '../sheets/FileChooser'
import { showSystemSheet } from '../sheets/system-sheet'
import { readSwitches } from '../switches'

export function createBrowserFilePicker(
  fileStore: FileStore,
  deviceDirectoryUri: string,
): FilePicker {
  const getSampleUri = (name: string) => `${deviceDirectoryUri}/${SAMPLES_DIRECTORY_NAME}/${name}`

  async function describeSample(name: string): Promise<PickedFile> {
    const uri = getSampleUri(name)
    return { uri, name, sizeBytes: (await fileStore.getInfo(uri))?.sizeBytes ?? 0 }
  }

  async function pickFiles(title: string, uploadDirectoryUri: string, options: FileChooserOptions) {
    const selections = await showSystemSheet<FileSelection[]>(title, (close) => (
      <FileChooser {...options} onChoose={close} />
    ))
    return Promise.all(
      (selections ?? []).map((selection) =>
        selection instanceof File
          ? uploadPickedFile(selection, uploadDirectoryUri)
          : describeSample(selection.name),
      ),
    )
  }

  return {
    async pickVideos({ allowsMultiple }) {
      if (readSwitches().deniesAccess)
        throw new AccessDeniedError('Subweld can’t read your videos.')
      return pickFiles(allowsMultiple ? 'Choose videos' : 'Choose a video', INPUTS_DIRECTORY_URI, {
        accept: 'video/*,.mkv,.ts,.mts,.m2ts',
        allowsMultiple,
        samples: SAMPLE_VIDEOS.map(({ name, description }) => ({
          name,
          description,
          posterUrl: getFileUrl(getSampleUri(getPosterName(name))),
        })),
      })
    },
    async pickSubtitle() {
      const [file] = await pickFiles('Choose subtitles', TEMPORARY_DIRECTORY_URI, {
        accept: '.srt,.ass,.ssa',
        allowsMultiple: false,
        samples: SAMPLE_SUBTITLES,
      })
      return file ?? null
    },
    pickFonts: () =>
      pickFiles('Choose fonts', TEMPORARY_DIRECTORY_URI, {
        accept: '.ttf,.otf',
        allowsMultiple: true,
        samples: [],
      }),
    pickDirectory: () =>
      showSystemSheet<PickedDirectory>('Choose a folder', (close) => (
        <DirectoryList
          names={PICKABLE_DIRECTORY_NAMES}
          onChoose={(name) => close({ name, uri: `${deviceDirectoryUri}/${name}` })}
        />
      )),
  }
}

/** A page cannot keep access to the user's file, so the app gets a copy, as from a photo library. */
async function uploadPickedFile(file: File, directoryUri: string): Promise<PickedFile> {
  const extension = /\.\w+$/.exec(file.name)?.[0] ?? ''
  const uri = `${directoryUri}/${crypto.randomUUID()}${extension}`
  await uploadFile(uri, file)
  return { uri, name: file.name, sizeBytes: file.size }
}
