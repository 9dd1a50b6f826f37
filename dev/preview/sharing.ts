import { captureRef } from 'react-native-view-shot'

import type { Sharing } from '@/device/Device'

const downloadFile = (content: Blob | string, fileName: string): Promise<void> => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content]))
  link.download = fileName
  link.click()
  return Promise.resolve()
}

/** Everything that the phone would share or print is downloaded instead; a PDF arrives as its HTML. */
export const sharing: Sharing = {
  shareText: (text) => downloadFile(text, 'shared.txt'),
  shareViewImage: async (view, fileName) => {
    const response = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }))
    await downloadFile(await response.blob(), fileName)
  },
  sharePdf: (html, fileName) => downloadFile(html, `${fileName}.html`),
  shareDownload: async ({ url, headers, fileName }) => {
    const response = await fetch(url, { headers })
    if (!response.ok) {
      throw new Error(`download failed with status=${response.status}`)
    }
    await downloadFile(await response.blob(), fileName)
  },
  printHtml: (html) => downloadFile(html, 'printed.html'),
  deleteSharedFiles: () => undefined,
}
