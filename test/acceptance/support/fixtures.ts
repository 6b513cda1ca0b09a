import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import type { TestLogin } from '../../../dev/seed/testLogins';
import { signIn } from './actions';
import { endAbandonedListenSessions } from './listenSessions';

interface DeviceOptions extends BrowserContextOptions {
  login?: TestLogin;
  /** The device's clock starts here and keeps running. */
  time?: number;
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export type OpenDevice = (options?: DeviceOptions) => Promise<Page>;

/** Adds `openDevice`, which opens the app in a browser with storage of its own. */
export const test = baseTest.extend<{ openDevice: OpenDevice }>({
  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const sessionCleanups: (() => Promise<unknown>)[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async ({ login, time, beforeLoad, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      sessionCleanups.push(endAbandonedListenSessions(context));
      // Against the dev server, saving a file must not reload the page under test.
      await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      if (time !== undefined) await page.clock.install({ time });
      await beforeLoad?.(page);
      await page.goto('/');
      if (login) await signIn(page, login);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await Promise.all(sessionCleanups.map((waitForCleanup) => waitForCleanup()));
    expect(uncaughtErrors).toEqual([]);
  },
});
