import type { AppPage, OpenOptions } from '../support/AppPage';
import { buildSampleProgress } from './sampleState';
import type { Scene } from './Scene';

async function openHear(app: AppPage, query: string, options?: OpenOptions): Promise<void> {
  await app.openHome(options);
  await app.openTile(app.t('hear.title'));
  await app.page.getByRole('searchbox').fill(query);
}

async function openDetail(app: AppPage, birdId: string, options?: OpenOptions): Promise<void> {
  const name = app.getBirdName(birdId);
  await openHear(app, name, options);
  await app.pressControl(app.t('detail.open', { name }));
}

async function openWiki(app: AppPage, options?: OpenOptions): Promise<void> {
  await openDetail(app, 'phoenicurus-phoenicurus', options);
  await app.pressControl(app.t('detail.wikiTab'), 'tab');
}

export const BROWSE_SCENES: Record<string, Scene> = {
  'home-fresh': (app) => app.openHome(),
  home: (app) => app.openHome({ progress: buildSampleProgress() }),
  hear: async (app) => {
    await openHear(app, '');
    await app.page
      .getByRole('button', { name: app.t('audio.playBird', { name: '' }) })
      .nth(3)
      .click();
  },
  'hear-notice': async (app) => {
    const name = app.getBirdName('regulus-regulus');
    await openHear(app, name.slice(0, 4), { settings: { headphoneNoticeShown: false } });
    await app.pressControl(app.t('audio.playBird', { name }));
  },
  'hear-no-result': (app) => openHear(app, 'penguin'),
  detail: async (app) => {
    await openDetail(app, 'regulus-regulus');
    await app.pressControl(app.t('audio.playBird', { name: app.getBirdName('regulus-regulus') }));
  },
  'detail-facts': async (app) => {
    await openDetail(app, 'turdus-merula', { progress: buildSampleProgress() });
    await app.getControl(app.t('detail.record'), 'heading').scrollIntoViewIfNeeded();
  },
  wiki: (app) => openWiki(app),
  'wiki-loading': async (app) => {
    await app.page.route(/wikipedia/, () => {});
    await openWiki(app);
  },
  'wiki-offline': async (app) => {
    await app.page.route(/wikipedia/, (route) => route.abort('aborted'));
    await openWiki(app);
  },
  'wiki-http-error': (app) => openWiki(app, { query: { articleFault: '503' } }),
  crash: (app) => openWiki(app, { query: { articleFault: 'crash' } }),
  gallery: async (app) => {
    await app.openHome();
    await app.openTile(app.t('gallery.title'));
    for (let index = 0; index < 3; index++) await app.getControl(app.t('gallery.next')).click();
  },
  'gallery-no-caption': async (app) => {
    await app.openHome();
    await app.openTile(app.t('gallery.title'));
    await app.page
      .getByRole('img')
      .first()
      .click({ position: { x: 160, y: 100 } });
  },
};
