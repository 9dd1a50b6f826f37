import { getRemovedUrls, getUnsentFileNames, mergePhotos, removePhoto } from '@/utils/formPhotos'

it('drops a removed photo that was never sent', () => {
  expect(removePhoto([{ fileName: 'a' }, { url: '/b' }], { fileName: 'a' })).toEqual([{ url: '/b' }])
})

it('counts an unconfirmed upload as unsent', () => {
  const photos = [{ fileName: 'a', url: '/a' }, { fileName: 'b', isUploadStarted: true }, { fileName: 'c' }]

  expect(getUnsentFileNames(photos)).toEqual(['b', 'c'])
})

it('deletes a removed photo and keeps another user’s', () => {
  const photos = removePhoto([{ url: '/a' }, { url: '/b' }], { url: '/a' })

  expect(getRemovedUrls(photos, ['/a', '/b', '/other'])).toEqual(['/a'])
})

it('deletes the unknown URL of a removed, unconfirmed upload', () => {
  const unconfirmedPhoto = { fileName: 'b', isUploadStarted: true }
  const photos = removePhoto([{ url: '/a' }, unconfirmedPhoto], unconfirmedPhoto)

  expect(getRemovedUrls(photos, ['/a', '/b'])).toEqual(['/b'])
})

it('applies the user’s addition and removal to a reloaded list', () => {
  const photos = [{ url: '/a', isRemoved: true }, { url: '/deleted' }, { fileName: 'new' }]

  expect(mergePhotos(photos, ['/a', '/other'])).toEqual([
    { url: '/a', isRemoved: true },
    { url: '/other' },
    { fileName: 'new' },
  ])
})
