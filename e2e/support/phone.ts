import { type BrowserContext, expect, type Locator, type Page, type Route } from '@playwright/test';
import { auditEveryLook, auditIfNew } from './audit';
import type { Look } from './audit/looks';
import { homeHeading, isAppFile, submitSignIn } from './device';
import type { Handed } from './handset';

type Name = string | RegExp;
interface Credentials {
  email: string;
  password: string;
}

const needsSignal = (url: URL): boolean => !isAppFile(url);
const noSignal = (route: Route): Promise<void> => route.abort('internetdisconnected');

/** The app on one phone. Locators see only the screen in front, and match a string as the whole name. */
export class Phone {
  constructor(
    readonly context: BrowserContext,
    readonly page: Page,
    readonly handed: Handed,
    private readonly look: Look,
  ) {}

  role(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: Name): Locator {
    return this.role('button', name);
  }

  heading(name: Name): Locator {
    return this.role('heading', name);
  }

  field(label: Name): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** A string matches any part of the text. */
  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Taps a control, or the button of that name. The screen is audited first if it is a new one. */
  async tap(target: Locator | Name): Promise<void> {
    // The click itself waits until the kit's double-tap guard has left the spot.
    await (await this.audited(target)).click();
  }

  /** As `tap`, but with the keyboard, which the double-tap guard does not hold up. */
  async press(target: Locator | Name): Promise<void> {
    const control = await this.audited(target);
    await expect(control).toBeEnabled();
    await control.press('Enter');
  }

  private async audited(target: Locator | Name): Promise<Locator> {
    const control = typeof target === 'string' || target instanceof RegExp ? this.button(target) : target;
    await control.waitFor();
    await this.auditIfNew();
    return control;
  }

  /** Checks the present state in light and dark, at 100% and at 200% with the boost. */
  audit(name: string): Promise<void> {
    return auditEveryLook(this.page, name, this.look);
  }

  auditIfNew(): Promise<void> {
    return auditIfNew(this.page, this.look);
  }

  /** Fills in the form and sends it, whatever comes of that. */
  async trySignIn(account: Credentials): Promise<void> {
    await this.audited('Sign in');
    await submitSignIn(this.page, account);
  }

  async signIn(account: Credentials): Promise<void> {
    await this.trySignIn(account);
    await expect(homeHeading(this.page)).toBeVisible();
  }

  /** Opens the app afresh. Only what it stored survives. */
  async restart(): Promise<void> {
    await this.auditIfNew();
    await this.page.goto('/app/');
    await this.role('heading').first().waitFor();
  }

  /** Ends the app, and leaves its storage within the page's reach. */
  async quit(): Promise<void> {
    await this.page.route('/app/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto('/app/blank');
  }

  async goOffline(): Promise<void> {
    await this.context.route(needsSignal, noSignal);
    await this.page.evaluate(() => window.handset.setOnline(false));
  }

  async goOnline(): Promise<void> {
    await this.context.unroute(needsSignal, noSignal);
    await this.page.evaluate(() => window.handset.setOnline(true));
  }

  /** Leaves the app and comes back, which makes it sync. */
  async resume(): Promise<void> {
    await this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });
  }

  /** Moves on the clock of a phone opened with `now`. Timers that come due on the way fire once. */
  async advanceTo(time: Date | string | number): Promise<void> {
    const now = await this.page.evaluate(() => Date.now());
    await this.context.clock.fastForward(new Date(time).getTime() - now);
  }

  /** Presses Print, and opens what the printer was handed. */
  async print(): Promise<Page> {
    const before = this.handed.printed.length;
    await this.tap(/^Print/);
    await expect.poll(() => this.handed.printed).toHaveLength(before + 1);
    const paper = await this.context.newPage();
    await paper.setContent(this.handed.printed[before]!);
    return paper;
  }

  /** Ends the piece being read aloud, as the voice would. */
  finishSpeaking(): Promise<void> {
    return this.page.evaluate(() => window.handset.finishSpeaking());
  }
}
