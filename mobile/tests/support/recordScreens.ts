import { fireEvent, screen } from '@testing-library/react-native'

import type { AccountDetail, ReceiptDetail, Role } from '@/services/generated'

import { fakeApi, openDrawerDestination, openTab, pressButton, renderApp } from './renderApp'

const openAdminList = async (destination: string) => {
  const { device } = await renderApp({ role: 'admin' })
  await openDrawerDestination(destination)
  return device
}

export const openAccounts = () => openAdminList('Customer accounts')

export const openAccount = async ({ name }: AccountDetail) => {
  const device = await openAccounts()
  await pressButton(new RegExp(name))
  return device
}

export const openLocations = () => openAdminList('Locations')

export const openLocation = async () => {
  const device = await openLocations()
  await pressButton(new RegExp(fakeApi.location.name))
  return device
}

export const openReceipt = async (role: Role, values: Partial<ReceiptDetail> = {}) => {
  const receipt = fakeApi.addReceipt(values)
  const { device } = await renderApp({ role })
  await openTab(/Receipts/)
  await pressButton(new RegExp(receipt.receiptNo))
  return { receipt, device }
}

export const selectOption = async (name: RegExp) => fireEvent.press(await screen.findByRole('radio', { name }))
