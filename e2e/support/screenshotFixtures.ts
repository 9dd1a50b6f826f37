import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { test as baseTest, expect } from './fixtures'
import { getApiUrl, PROJECT_DIRECTORY, SCREENSHOT_BACKEND } from './servers'

interface Variant {
  name: string
  viewport: { width: number; height: number }
  colorScheme?: 'dark'
  fontScale?: number
  isAudited?: boolean
}

// Light comes last, because the test continues in it.
const VARIANTS: Variant[] = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'large-text', viewport: { width: 430, height: 932 }, fontScale: 1.3 },
  { name: 'dark', viewport: { width: 390, height: 844 }, colorScheme: 'dark', isAudited: true },
  { name: 'light', viewport: { width: 390, height: 844 }, isAudited: true },
]

/** The system font scale enlarges all text except icons and fitted text. */
const SCALED_TEXT_SELECTOR = '[dir="auto"]:not([aria-hidden="true"], [data-testid="fitted-text"])'

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'image-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-dialog-name',
]

const setFontScale = (page: Page, fontScale: number): Promise<void> =>
  page.locator(SCALED_TEXT_SELECTOR).evaluateAll((elements, scale) => {
    document.getElementById('font-scale')?.remove()
    if (scale === 1) {
      return
    }
    const rules = elements.map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.dataset.textIndex = String(index)
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`
    })
    document.head.insertAdjacentHTML('beforeend', `<style id="font-scale">${rules.join('')}</style>`)
  }, fontScale)

/** Saves the page once two consecutive frames are identical, which means that its animations have ended. */
const saveStableScreenshot = async (page: Page, filePath: string): Promise<void> => {
  let previousImage: Buffer = Buffer.alloc(0)
  const isImageUnchanged = async (): Promise<boolean> => {
    const image = await page.screenshot({ path: filePath, animations: 'disabled', style: 'select { opacity: 0 }' })
    const isUnchanged = image.equals(previousImage)
    previousImage = image
    return isUnchanged
  }
  await expect.poll(isImageUnchanged, { intervals: [200] }).toBe(true)
}

const listAccessibilityViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES).analyze()
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  )
}

interface ScreenshotFixtures {
  /** Writes `screenshots/<variant>/<name>.png` for each variant, and checks control names and contrast. */
  captureScreen: (name: string) => Promise<void>
}

export const test = baseTest.extend<ScreenshotFixtures>({
  apiUrl: getApiUrl(SCREENSHOT_BACKEND),

  captureScreen: async ({ page }, provide) => {
    await provide(async (name) => {
      for (const variant of VARIANTS) {
        await page.setViewportSize(variant.viewport)
        await page.emulateMedia({ colorScheme: variant.colorScheme ?? 'light' })
        await setFontScale(page, variant.fontScale ?? 1)
        await saveStableScreenshot(page, path.join(PROJECT_DIRECTORY, 'screenshots', variant.name, `${name}.png`))
        if (variant.isAudited) {
          expect.soft(await listAccessibilityViolations(page), `${name} (${variant.name})`).toEqual([])
        }
      }
    })
  },
})

export { expect }
