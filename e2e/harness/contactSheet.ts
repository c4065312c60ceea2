import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { Browser } from '@playwright/test'

import type { Device } from './devices'

const ROW_COUNT = 2
const MAX_SHEET_WIDTH = 1800

function renderFigure(imagePath: string): string {
  const imageUrl = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`
  return `<figure><figcaption>${path.parse(imagePath).name}</figcaption><img src="${imageUrl}"></figure>`
}

function renderSheet(imagePaths: string[], columnCount: number, device: Device): string {
  const { width, height } = device.viewport
  return `<!doctype html>
    <style>
      body { margin: 0; padding: 16px; width: max-content; display: grid; gap: 16px;
        grid-template-columns: repeat(${columnCount}, auto);
        background: gainsboro; font: 600 18px/28px sans-serif }
      figure { margin: 0; width: ${width}px }
      img { display: block; width: 100%; height: ${height}px;
        object-fit: cover; object-position: top }
    </style>
    ${imagePaths.map(renderFigure).join('')}`
}

/** Writes `<pathPrefix>-1.png` and so on, each a labelled grid of some of `imagePaths`. */
export async function writeContactSheets(
  browser: Browser,
  device: Device,
  imagePaths: string[],
  pathPrefix: string,
): Promise<void> {
  const columnCount = Math.max(2, Math.floor(MAX_SHEET_WIDTH / device.viewport.width))
  const imagesPerSheet = columnCount * ROW_COUNT
  const page = await browser.newPage({ deviceScaleFactor: 1, isMobile: false })
  for (let index = 0; index * imagesPerSheet < imagePaths.length; index += 1) {
    const sheetImages = imagePaths.slice(index * imagesPerSheet, (index + 1) * imagesPerSheet)
    await page.setContent(
      renderSheet(sheetImages, Math.min(columnCount, sheetImages.length), device),
    )
    await page.locator('body').screenshot({ path: `${pathPrefix}-${index + 1}.png` })
  }
  await page.close()
}
