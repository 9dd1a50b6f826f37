import AsyncStorage from '@react-native-async-storage/async-storage'

import { createDraft, restoreDrafts } from '@/stores/draftStore'

const TAG = { code: '7K4M-92QD', shortCode: '7K4M-92QD' }

it('does not store an untouched draft', async () => {
  await restoreDrafts()

  await createDraft('user-1', 'location-1', TAG)

  expect(JSON.parse((await AsyncStorage.getItem('fillgate.drafts')) ?? '').state.drafts).toEqual([])
})

it('does not overwrite stored drafts that it could not read', async () => {
  await AsyncStorage.setItem('fillgate.drafts', 'stored drafts')
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('read failed'))
  await restoreDrafts()

  await expect(createDraft('user-1', 'location-1', TAG)).rejects.toThrow('not hydrated')

  expect(await AsyncStorage.getItem('fillgate.drafts')).toBe('stored drafts')
})
