import type { Page } from '@playwright/test'

import type { Device } from './devices'

const MAX_VIEWPORT_HEIGHT = 4000

/** Approximates a phone's text size setting, which a browser does not apply to sizes in pixels. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textStyles = [...document.body.querySelectorAll<HTMLElement>('*')]
      .filter(
        (element) =>
          element.matches('input, textarea, select') ||
          [...element.childNodes].some((node) => node instanceof Text && node.data.trim()),
      )
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontFamily, fontSize, lineHeight }
      })
    for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
      if (/ionicons/i.test(fontFamily)) continue
      element.style.fontSize = `calc(${fontSize} * ${scale})`
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`
    }
  }, fontScale)
}

/** Sets the viewport's size, and undoes the height override of `expandViewport`. */
export async function resizeViewport(page: Page, viewport: Device['viewport']): Promise<void> {
  await page.evaluate(() => Reflect.deleteProperty(window.visualViewport ?? {}, 'height'))
  await page.setViewportSize(viewport)
}

/**
 * Makes the viewport tall enough for the content of the longest scroll view. The app still reads
 * `viewport.height` as its window height, so a small device keeps its short-window layout.
 */
export async function expandViewport(page: Page, viewport: Device['viewport']): Promise<void> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('*')]
        .filter(
          (element) =>
            element === document.scrollingElement ||
            ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  )
  const height = Math.min(viewport.height + overflowHeight, MAX_VIEWPORT_HEIGHT)
  await page.evaluate((value) => {
    Object.defineProperty(window.visualViewport, 'height', { value, configurable: true })
  }, viewport.height)
  await page.setViewportSize({ width: viewport.width, height })
}
