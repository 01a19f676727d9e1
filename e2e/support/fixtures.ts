import { test as base } from '@playwright/test';
import type { Language } from '@/catalog/types';
import { startPackServer, type PackServer } from '../../dev/packServer';
import { AppPage } from './AppPage';
import { startStaticServer } from './staticServer';

const ARTICLE_HTML =
  '<!doctype html><html lang="en"><title>Article</title><body style="background: white"><p>Stand-in for a Wikipedia article.</p>';

type Fixtures = { language: Language; fontScale: number; packServer: PackServer; app: AppPage };

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  packServer: async ({}, provide) => {
    const server = await startPackServer({ packDirectory: 'generated/pack', port: 0, host: '127.0.0.1' });
    await provide(server);
    await server.close();
  },

  app: async ({ page, packServer, language, fontScale }, provide) => {
    const server = await startStaticServer('dev/dist');
    // No test reaches the internet.
    await page
      .context()
      .route(/^https:/, (route) => route.fulfill({ contentType: 'text/html', body: ARTICLE_HTML }));
    const url = `${process.env.PREVIEW_URL ?? server.url}/?packPort=${packServer.port}&fontScale=${fontScale}`;
    await provide(new AppPage(page, url, language));
    server.close();
  },
});
