import { Directory, File, Paths } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { captureRef } from 'react-native-view-shot'

import { sharing } from '@/device/native/sharing'

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const HTML = '<p>Receipt</p>'
const EXPECTED_PRINT_OPTIONS = {
  html: HTML,
  width: 595,
  height: 842,
  margins: { top: 28, right: 28, bottom: 28, left: 28 },
  textZoom: 100,
}

const createTemporaryFile = (content: string) => {
  const file = new File(Paths.cache, 'temporary')
  file.create()
  file.write(content)
  return file.uri
}

const shareImage = (content: string) => {
  jest.mocked(captureRef).mockResolvedValue(createTemporaryFile(content))
  return sharing.shareViewImage({ current: null }, 'receipt.png')
}

const getExportFile = (fileName: string) => new File(Paths.cache, 'exports', fileName)

const rejectPrint = (code: string) =>
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code }))

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async () => ({ uri: createTemporaryFile('pdf'), numberOfPages: 1 }))
})

afterEach(() => sharing.deleteSharedFiles())

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await sharing.shareText('Receipt')

  expect(share).toHaveBeenCalledWith({ message: 'Receipt' })
})

it('shares a captured view under the given file name', async () => {
  await shareImage('image')

  expect(shareAsync).toHaveBeenCalledWith(getExportFile('receipt.png').uri, { mimeType: 'image/png' })
})

it('overwrites an earlier export with the same file name', async () => {
  await shareImage('paid')

  await shareImage('void')

  expect(await getExportFile('receipt.png').text()).toBe('void')
})

it('shares a PDF under the given file name', async () => {
  await sharing.sharePdf(HTML, 'statement.pdf')

  expect(shareAsync).toHaveBeenCalledWith(getExportFile('statement.pdf').uri, { mimeType: 'application/pdf' })
})

it('renders a PDF on A4 with margins and unscaled text', async () => {
  await sharing.sharePdf(HTML, 'statement.pdf')

  expect(printToFileAsync).toHaveBeenCalledWith(EXPECTED_PRINT_OPTIONS)
})

it('prints on A4 with margins and unscaled text', async () => {
  await sharing.printHtml(HTML)

  expect(printAsync).toHaveBeenCalledWith(EXPECTED_PRINT_OPTIONS)
})

it('resolves when the user closes the print dialog', async () => {
  rejectPrint('ERR_PRINT_INCOMPLETE')

  await expect(sharing.printHtml(HTML)).resolves.toBeUndefined()
})

it('rejects when the print job fails', async () => {
  rejectPrint('ERR_PRINTING_JOB_FAILED')

  await expect(sharing.printHtml(HTML)).rejects.toMatchObject({ code: 'ERR_PRINTING_JOB_FAILED' })
})

it('deletes the shared files', async () => {
  await shareImage('image')

  sharing.deleteSharedFiles()

  expect(new Directory(Paths.cache, 'exports').exists).toBe(false)
})

describe('shareDownload', () => {
  const download = {
    url: 'https://api.example.com/receipts.csv',
    headers: { Authorization: 'Bearer token' },
    fileName: 'receipts.csv',
  }

  it('sends the headers with the request', async () => {
    const downloadFile = jest.spyOn(File, 'downloadFileAsync')

    await sharing.shareDownload(download)

    expect(downloadFile).toHaveBeenCalledWith(download.url, expect.any(File), {
      headers: download.headers,
      idempotent: true,
    })
  })

  it('shares the downloaded file', async () => {
    await sharing.shareDownload(download)

    expect(shareAsync).toHaveBeenCalledWith(getExportFile('receipts.csv').uri, expect.anything())
  })

  it('shares nothing after a failed download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('status=401'))

    await expect(sharing.shareDownload(download)).rejects.toThrow('status=401')

    expect(shareAsync).not.toHaveBeenCalled()
  })
})
