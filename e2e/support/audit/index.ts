import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { type Look, LOOKS, nameOfLook, rootFontSizeOf, viewportOf } from './looks';
import { fullLengthPicture, saveSheet } from './sheet';

/** Defines `window.screenAudit`. Every page of a phone starts with it. */
export const IN_PAGE_AUDIT = buildSync({
  entryPoints: [fileURLToPath(new URL('inPage/index.ts', import.meta.url))],
  bundle: true,
  loader: { '.woff2': 'binary' },
  target: 'es2022',
  write: false,
}).outputFiles[0]!.text;

const auditedInThisWorker = new Set<string>();

async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // The in-page checks hold these two to a higher bar.
    .disableRules(['color-contrast', 'target-size'])
    .analyze();
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map(
      (node) => `axe ${id}: ${help}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}

const lookFaults = (page: Page): Promise<string[]> => page.evaluate(() => window.screenAudit.faults());

export async function faultsOf(page: Page): Promise<string[]> {
  await page.evaluate(() => window.screenAudit.settle());
  return [...(await lookFaults(page)), ...(await axeFaults(page))];
}

/** A fault fails the journey but does not stop it, so that one run shows them all. */
function report(name: string, faults: string[]): void {
  const lines = [...new Set(faults)];
  expect.soft(lines.length, [`Screen audit of ${name}:`, ...lines].join('\n  ')).toBe(0);
}

async function visitOf(page: Page, look: Look): Promise<string | undefined> {
  const name = await page.evaluate(() => window.screenAudit.screenName());
  return name && `"${name}" (${nameOfLook(look)})`;
}

/** Audits the screen in front as it is, unless this worker already has. */
export async function auditIfNew(page: Page, look: Look): Promise<void> {
  const visit = await visitOf(page, look);
  if (!visit || auditedInThisWorker.has(visit)) return;
  auditedInThisWorker.add(visit);
  report(visit, await faultsOf(page));
}

async function wear(page: Page, look: Look): Promise<void> {
  await page.emulateMedia({ colorScheme: look.dark ? 'dark' : 'light' });
  await page.setViewportSize(viewportOf(look));
  await page.evaluate(async (fontSize) => {
    document.documentElement.style.fontSize = fontSize;
    await window.screenAudit.settle();
  }, rootFontSizeOf(look));
}

/** Audits the present state in every look, then returns to `worn`. */
export async function auditEveryLook(page: Page, name: string, worn: Look): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  const faults: string[] = [];
  const pictures: Buffer[] = [];
  for (const look of LOOKS) {
    await wear(page, look);
    faults.push(...(await lookFaults(page)).map((fault) => `[${nameOfLook(look)}] ${fault}`));
    if (folder && !(look.dark && look.large)) pictures.push(await fullLengthPicture(page));
  }
  await wear(page, worn);
  faults.push(...(await axeFaults(page)));
  if (folder) await saveSheet(folder, name, pictures);
  auditedInThisWorker.add((await visitOf(page, worn)) ?? name);
  report(`"${name}"`, faults);
}
