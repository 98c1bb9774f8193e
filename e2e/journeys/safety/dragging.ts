import type { Mouse } from '@playwright/test';
import { expect, type Phone } from '../../support';
import { openFixes } from './steps';

type Pointer = Pick<Mouse, 'move' | 'down' | 'up'>;

/** Sends the browser's own touch input, so that it scrolls, or yields to a gesture, as it would for a finger. */
export async function fingerOn(phone: Phone): Promise<Pointer> {
  const session = await phone.context.newCDPSession(phone.page);
  let point = { x: 0, y: 0 };
  let isDown = false;
  return {
    async move(x, y, { steps = 1 } = {}) {
      for (let left = steps; left > 0; left--) {
        point = { x: point.x + (x - point.x) / left, y: point.y + (y - point.y) / left };
        if (isDown)
          await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async down() {
      isDown = true;
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
    },
    async up() {
      isDown = false;
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function dragLastToTop(phone: Phone, pointer: Pointer): Promise<void> {
  const cards = openFixes(phone);
  const handle = cards.last().getByTestId('drag-handle');
  const topOf = async (card) => (await card.boundingBox()).y;
  // The list takes drags once it has measured its cards and placed them itself.
  await expect(cards.first().locator('../..')).toHaveCSS('position', 'absolute');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await pointer.move(x + 28, y + 28);
  await pointer.down();
  // Held at the top edge, the card scrolls the screen until it is first.
  await expect(async () => {
    await pointer.move(x + 28, 110, { steps: 8 });
    await pointer.move(x + 28, 90, { steps: 2 });
    expect(await topOf(cards.first())).toBeGreaterThan((await topOf(cards.last())) + 200);
  }).toPass({ timeout: 30_000, intervals: [100] });
  await pointer.up();
}
