import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

const COLUMN_HEIGHT = 1400;
const MOST_COLUMNS = 3;
const GAP = 16;

/** The window is stretched for the picture, since a screen scrolls inside a page that does not. */
export async function fullLengthPicture(page: Page): Promise<Buffer> {
  const viewport = page.viewportSize()!;
  const hidden = await page.evaluate(() => window.screenAudit.hiddenHeight());
  const height = Math.min(viewport.height + hidden, COLUMN_HEIGHT * MOST_COLUMNS);
  await page.setViewportSize({ ...viewport, height });
  await page.evaluate(() => window.screenAudit.settle());
  const picture = await page.screenshot();
  await page.setViewportSize(viewport);
  return picture;
}

/** Lays pictures side by side, folding long ones into columns. */
export async function saveSheet(folder: string, name: string, pictures: Buffer[]): Promise<void> {
  const columns = [];
  let left = 0;
  let tallest = 0;
  for (const picture of pictures) {
    const { width, height } = await sharp(picture).metadata();
    for (let top = 0; top < height; top += COLUMN_HEIGHT) {
      const part = { left: 0, top, width, height: Math.min(COLUMN_HEIGHT, height - top) };
      columns.push({ input: await sharp(picture).extract(part).toBuffer(), left, top: 0 });
      left += width + GAP;
      tallest = Math.max(tallest, part.height);
    }
  }
  await mkdir(folder, { recursive: true });
  await sharp({ create: { width: left - GAP, height: tallest, channels: 3, background: 'gray' } })
    .composite(columns)
    .toFile(path.join(folder, `${name.toLowerCase().replace(/\W+/g, '-')}.png`));
}
