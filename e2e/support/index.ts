import { type BrowserContext, expect, test as base } from '@playwright/test';
import { type Db, MongoClient } from 'mongodb';
import { type Account, Accounts } from './accounts';
import { IN_PAGE_AUDIT } from './audit';
import { type DeviceOptions, newDevice, putOffReminders } from './device';
import { fitHandset } from './handset';
import { Phone } from './phone';

export { expect, type Account, type Phone };
export { apiClient } from './accounts';
export { JOURNEY_PASSWORD } from './password';

export interface PhoneOptions extends DeviceOptions {
  /** Signs in, and waits for Home. */
  account?: Pick<Account, 'email' | 'password'>;
  /** Sets the phone's clock, which then runs on. Only then are reminders left on screen. */
  now?: Date | string | number;
  /** Where to start, if not in the app: `/` is the website. */
  path?: string;
}

export type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

interface Fixtures {
  accounts: Accounts;
  /** A new account with a plan and no records. */
  member: Account;
  openPhone: OpenPhone;
}

interface WorkerFixtures {
  server: string;
  /** For what no route can do, such as making a plan lapse. */
  database: Db;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [({}, use) => use(process.env.JOURNEY_SERVER!), { scope: 'worker' }],
  database: [
    async ({}, use) => {
      const client = new MongoClient(process.env.JOURNEY_DATABASE!);
      await use(client.db());
      await client.close();
    },
    { scope: 'worker' },
  ],
  accounts: ({ server }, use) => use(new Accounts(server)),
  member: async ({ accounts }, use) => use(await accounts.member()),

  async openPhone({ browser, server }, use, testInfo) {
    const phones: Phone[] = [];
    const mishaps: string[] = [];
    await use(async ({ account, now, path = '/app/', dark = false, large = false, ...rest } = {}) => {
      const context = await newDevice(browser, server, { dark, large, ...rest });
      watchForMishaps(context, mishaps);
      if (now !== undefined) await context.clock.install({ time: now });
      await context.addInitScript(IN_PAGE_AUDIT);
      const handed = await fitHandset(context);
      const phone = new Phone(context, await context.newPage(), handed, { dark, large });
      phones.push(phone);
      if (now === undefined) await putOffReminders(phone.page);
      await phone.page.goto(path);
      if (account) await phone.signIn(account);
      return phone;
    });

    const failed = testInfo.errors.length > 0;
    for (const [index, phone] of phones.entries()) {
      if (phone.page.isClosed()) continue;
      if (failed) await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      else await phone.auditIfNew();
      await phone.context.close();
    }
    expect(mishaps, 'Page errors and requests beyond loopback').toEqual([]);
  },
});

function watchForMishaps(context: BrowserContext, mishaps: string[]): void {
  context.on('weberror', (failure) => mishaps.push(failure.error().stack ?? failure.error().message));
  context.on('console', (line) => {
    if (line.type() === 'error' && line.text().includes('Content Security Policy')) mishaps.push(line.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') mishaps.push(`Request to ${hostname}`);
  });
}
