import type { BrowserContext, Page } from '@playwright/test';

/**
 * The Firestore emulator keeps the listeners of a page that is gone and runs all their queries
 * after every write, so it slows down with each test. This ends a page's sessions when it reloads
 * or closes. The returned function resolves when all those requests have finished.
 */
export function endAbandonedListenSessions(context: BrowserContext) {
  const terminations: Promise<unknown>[] = [];

  function trackPage(page: Page) {
    const terminateUrls = new Set<string>();
    function endSessions() {
      for (const url of terminateUrls) terminations.push(fetch(url));
      terminateUrls.clear();
    }
    page.on('request', (request) => {
      const { origin, pathname, searchParams } = new URL(request.url());
      const sessionId = searchParams.get('SID');
      if (!sessionId || !pathname.endsWith('/Listen/channel')) return;
      const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
      terminateUrls.add(`${origin}${pathname}?${query}`);
    });
    page.on('framenavigated', endSessions);
    page.on('close', endSessions);
  }

  context.on('page', trackPage);
  return () => Promise.all(terminations);
}
