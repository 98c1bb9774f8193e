import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { type Look, rootFontSizeOf, viewportOf } from './audit/looks';

export interface DeviceOptions extends Partial<Look>, BrowserContextOptions {}

/** A phone's screen, region and storage, shared with no other. */
export async function newDevice(
  browser: Browser,
  server: string,
  { dark = false, large = false, ...rest }: DeviceOptions = {},
): Promise<BrowserContext> {
  const look = { dark, large };
  const context = await browser.newContext({
    baseURL: server,
    viewport: viewportOf(look),
    colorScheme: dark ? 'dark' : 'light',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    hasTouch: true,
    ...rest,
  });
  context.setDefaultTimeout(30_000);
  await context.addInitScript((fontSize) => {
    document.addEventListener('readystatechange', () => (document.documentElement.style.fontSize = fontSize));
  }, rootFontSizeOf(look));
  return context;
}

export const homeHeading = (page: Page) =>
  page.getByRole('heading', { name: /^Good (morning|afternoon|evening)/ });

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** On a phone these files are installed, so they are there without a signal. */
export const isAppFile = (url: URL): boolean => url.pathname.startsWith('/app/');

/** On the real clock a sample medicine's reminder can come due at any step. This puts it off. */
export function putOffReminders(page: Page): Promise<void> {
  const reminder = page.getByRole('dialog', { name: /^(Medicine reminder|Just checking)$/ });
  return page.addLocatorHandler(reminder, () => reminder.getByRole('button', { name: 'Not now' }).click());
}
