import { seedAccount } from '../../dev/seed/seedFamily';
import { DEMO_LOGINS } from '../../dev/seed/testLogins';
import { takeScreenshot } from '../../test/acceptance/support/actions';
import { test } from '../../test/acceptance/support/fixtures';
import { getMicrophoneLaunchOptions } from '../../test/acceptance/support/monitor';
import { tourScreens } from '../../test/acceptance/support/screenTour';

/** Lets lists and level meters fill. */
const SETTLE_DELAY_MS = 2000;

test.use({ launchOptions: getMicrophoneLaunchOptions() });

test('write every screen to docs/screens/', async ({ openDevice }) => {
  const [owner] = DEMO_LOGINS;
  await seedAccount(owner);
  await tourScreens(openDevice, {
    owner,
    babyName: 'Mina',
    async inspectScreen(page, screenName) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await takeScreenshot(page, `docs/screens/${screenName}.png`);
    },
  });
});
