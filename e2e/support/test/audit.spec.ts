import { expect, test } from '@playwright/test';
import { faultsOf, IN_PAGE_AUDIT } from '../audit';

const BUTTON = 'min-width: 56px; min-height: 56px; font: inherit; color: #000; background: #fff';

const SOUND = `
  <h1>A sound screen</h1>
  <button style="${BUTTON}">Mark done</button>
  <button style="${BUTTON}; opacity: 0.4" disabled>Not now</button>
  <p style="display: none; font-size: 9px">Hidden</p>
  <p style="overflow-wrap: anywhere">Hydrochlorothiazidehydrochlorothiazide</p>
  <div tabindex="0" style="height: 300px; overflow: auto"><p style="margin-top: 900px">Far down</p></div>`;

const FAULTS = [
  ['<p style="font-size: 19px">Small print</p>', 'text size: "Small print" is 19.0 pt'],
  ['<svg width="100" viewBox="0 0 200 60"><text y="30">Jan</text></svg>', 'text size: "Jan" is 10.0 pt'],
  ['<p style="color: #666; font-size: 32px">Gray</p>', 'contrast: "Gray" has 5.74:1'],
  ['<div style="opacity: 0.5"><p>Faded</p></div>', 'contrast: "Faded"'],
  [`<button style="${BUTTON}; min-height: 44px">Short</button>`, 'target size: "Short"'],
  [`<button style="${BUTTON}" tabindex="-1">Skipped</button>`, 'keyboard: Tab does not reach "Skipped"'],
  ['<div style="cursor: pointer">Plain</div>', 'keyboard: "Plain" can be tapped but has no role'],
  [
    '<p style="width: 90px; overflow: hidden; white-space: nowrap">Take one at night</p>',
    'clipped: "Take one',
  ],
  ['<p style="width: 90px; height: 24px; overflow: hidden">Take one at night</p>', 'clipped: "Take one'],
  ['<p style="width: 60px; overflow-wrap: anywhere">Medicines</p>', 'broken word: "Medicines"'],
  ['<div style="width: 500px; height: 9px"></div>', 'sideways scroll'],
  [
    '<div tabindex="0" style="height: 60px; overflow: auto"><p style="height: 900px">Long</p></div>',
    'no room',
  ],
  [`<button style="${BUTTON}"></button>`, 'axe button-name'],
];

test.use({ viewport: { width: 320, height: 640 } });

async function audit(page, body) {
  await page.setContent(
    `<!doctype html><html lang="en"><title>Sample</title><body style="font: 20px sans-serif">${body}`,
  );
  await page.evaluate(IN_PAGE_AUDIT);
  return faultsOf(page);
}

test('the audit passes a sound screen', async ({ page }) => {
  expect(await audit(page, SOUND)).toEqual([]);
});

test('the audit finds each kind of fault, and only that', async ({ page }) => {
  for (const [body, fault] of FAULTS) {
    expect.soft(await audit(page, body)).toEqual([expect.stringContaining(fault)]);
  }
});
