import { Directory, File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import type { Sharing } from '@/device/Device'

const MARGIN_POINTS = 28

const A4_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  // For iOS, whose default is zero. Android takes its margins from the document's `@page` rule.
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
  // For Android, whose default is the system font scale, at which a label's text overflows.
  textZoom: 100,
}

/** iOS rejects with this code when the user closes the print dialog. */
const isPrintCancellation = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'exports')

const prepareShareFile = (fileName: string): File => {
  const directory = getShareDirectory()
  directory.create({ idempotent: true })
  return new File(directory, fileName)
}

/** The recipient sees the file's name, so the temporary file is renamed first. */
const shareTemporaryFile = async (uri: string, fileName: string, mimeType: string): Promise<void> => {
  const file = prepareShareFile(fileName)
  await new File(uri).move(file, { overwrite: true })
  await shareAsync(file.uri, { mimeType })
}

export const sharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text })
  },
  shareViewImage: async (view, fileName) => {
    await shareTemporaryFile(await captureRef(view, { format: 'png' }), fileName, 'image/png')
  },
  sharePdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE_OPTIONS })
    await shareTemporaryFile(uri, fileName, 'application/pdf')
  },
  shareDownload: async ({ url, headers, fileName }) => {
    const file = await File.downloadFileAsync(url, prepareShareFile(fileName), { headers, idempotent: true })
    await shareAsync(file.uri, { mimeType: file.type })
  },
  printHtml: async (html) => {
    try {
      await printAsync({ html, ...A4_PAGE_OPTIONS })
    } catch (error) {
      if (!isPrintCancellation(error)) {
        throw error
      }
    }
  },
  deleteSharedFiles: () => {
    const directory = getShareDirectory()
    if (directory.exists) {
      directory.delete()
    }
  },
}
