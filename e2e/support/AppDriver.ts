import { readFile } from 'node:fs/promises'

import { expect, type Locator, type Page, type Route } from '@playwright/test'

import type { Role, SignInResult } from '@/services/generated'

import { createPasswordSession } from './apiSessions'
import logins from '../../dev/logins.json'
import { SCAN_EVENT, STORAGE_KEYS } from '../../dev/preview/controls'

/** Operates the app in one browser page, which stands for one phone. */
export class AppDriver {
  private readonly stalledRoutes: Route[] = []

  constructor(
    readonly page: Page,
    readonly apiUrl: string,
  ) {}

  /** Starts the app, signed in if `session` is given. Drafts and caches of earlier starts remain. */
  async open(session?: SignInResult): Promise<void> {
    const state = { user: session?.user ?? null, selectedLocationId: session?.user.locations[0]?.id ?? null }
    // Any document of the preview's origin gives access to its storage without starting the app.
    await this.page.goto('/status')
    await this.setStorageItem(STORAGE_KEYS.apiUrl, this.apiUrl)
    await this.setStorageItem(STORAGE_KEYS.token, session?.token ?? '')
    await this.setStorageItem('fillgate.session', JSON.stringify({ state, version: 1 }))
    await this.page.goto('/')
  }

  /** Starts the app with the sample company's login for `role`. */
  async openAs(role: Role): Promise<void> {
    await this.open(await createPasswordSession(this.apiUrl, logins.emails[role]))
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Finds a tappable row by a part of its text. */
  getRow(text: string | RegExp): Locator {
    return this.page.getByRole('button', { name: text })
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true })
  }

  /** Finds text on the screen in front. Other tabs and the closed drawer stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"], [aria-hidden="true"] *)'))
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click()
  }

  async selectOption(namePrefix: string): Promise<void> {
    await this.page.getByRole('radio', { name: new RegExp(`^${namePrefix}`) }).click()
  }

  /** Waits for the result, because the rows on screen are replaced when it arrives. */
  async searchList(text: string): Promise<void> {
    const searchResponse = this.page.waitForResponse(
      (response) => new URL(response.url()).searchParams.get('q') === text,
    )
    await this.page.getByRole('searchbox').fill(text)
    await searchResponse
  }

  async confirmDialog(buttonName: string): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonName, exact: true }).click()
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click()
  }

  async openDrawerDestination(name: string): Promise<void> {
    await this.pressButton('Open menu')
    await this.openTab(name)
  }

  async scanCode(code: string): Promise<void> {
    await expect(this.page.getByTestId('camera')).toBeVisible()
    await this.page.evaluate(([name, detail]) => window.dispatchEvent(new CustomEvent(name, { detail })), [
      SCAN_EVENT,
      code,
    ] as const)
  }

  /** Answers the open date picker with `YYYY-MM-DD`, or the time picker with `HH:mm`. */
  async answerPicker(value: string): Promise<void> {
    await this.page.getByLabel('Picker value').fill(value)
    await this.pressButton('OK')
  }

  async setCameraPermission(permission: 'denied' | 'blocked'): Promise<void> {
    await this.setStorageItem(STORAGE_KEYS.cameraPermission, permission)
    await this.page.reload()
  }

  /** Presses a button that shares or prints, and returns the content. */
  async readSharedContent(buttonName: string): Promise<Buffer> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButton(buttonName)])
    return readFile(await download.path())
  }

  /** Makes every HTTP request to the API fail until `restoreApi`. */
  async disconnectApi(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort())
  }

  /** Leaves requests whose path matches `pathGlob` unanswered. */
  async stallRequests(pathGlob: string): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, (route) => this.stalledRoutes.push(route))
  }

  /** Lets the next request to `pathGlob` reach the server and discards its response. */
  async dropNextResponse(pathGlob: string): Promise<void> {
    await this.page.route(
      this.apiUrl + pathGlob,
      async (route) => {
        await route.fetch()
        await route.abort()
      },
      { times: 1 },
    )
  }

  /** Merges `values` into the server's responses to `pathGlob`. */
  async overrideResponse(pathGlob: string, values: object): Promise<void> {
    await this.page.route(this.apiUrl + pathGlob, async (route) => {
      const response = await route.fetch()
      const body: unknown = await response.json()
      await route.fulfill({ response, json: Object.assign({}, body, values) })
    })
  }

  async restoreApi(): Promise<void> {
    // Removing its handler would send a stalled request. One that the app has abandoned cannot be aborted.
    await Promise.allSettled(this.stalledRoutes.splice(0).map((route) => route.abort()))
    await this.page.unrouteAll({ behavior: 'ignoreErrors' })
  }

  private async setStorageItem(key: string, value: string): Promise<void> {
    await this.page.evaluate(([itemKey, itemValue]) => localStorage.setItem(itemKey, itemValue), [key, value] as const)
  }
}
