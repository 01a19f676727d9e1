import type { AppPage } from '../support/AppPage';
import { buildSampleProgress, SAMPLE_LIST } from './sampleState';
import type { Scene } from './Scene';

const CLASSIC_CONFUSION = { targetBirdId: 'sylvia-atricapilla', selectedBirdId: 'sylvia-borin', count: 9 };

async function openConfusionPairs(
  app: AppPage,
  confusions = buildSampleProgress().confusions,
): Promise<void> {
  await app.openHome({ progress: { ...buildSampleProgress(), confusions } });
  await app.openTile(app.t('statistics.title'));
  await app.openTile(app.t('confusions.title'));
}

async function openCompare(app: AppPage): Promise<void> {
  await openConfusionPairs(app, [CLASSIC_CONFUSION]);
  await app.pressControl(new RegExp(app.t('confusions.count', { count: CLASSIC_CONFUSION.count })));
}

async function openLists(app: AppPage, lists = [SAMPLE_LIST]): Promise<void> {
  await app.openHome({ lists });
  await app.pressControl(app.t('lists.title'));
}

async function openSampleList(app: AppPage, buttonNames: string[] = []): Promise<void> {
  await openLists(app);
  await app.openTile(SAMPLE_LIST.name);
  for (const name of buttonNames) await app.pressControl(name);
}

async function pasteList(app: AppPage, text: string): Promise<void> {
  await openLists(app);
  await app.pressControl(app.t('paste.title'));
  await app.getControl(app.t('paste.label'), 'textbox').fill(text);
}

export const TRAINER_SCENES: Record<string, Scene> = {
  'practice-introduction': async (app) => {
    await app.openHome();
    await app.pressControl(app.t('practice.start', { minutes: 2 }));
  },
  'practice-list-picker': async (app) => {
    await app.openHome({ lists: [SAMPLE_LIST] });
    await app.pressControl(app.t('practice.chooseList'));
  },
  'statistics-empty': async (app) => {
    await app.openHome();
    await app.openTile(app.t('statistics.title'));
  },
  statistics: async (app) => {
    await app.openHome({ progress: buildSampleProgress() });
    await app.openTile(app.t('statistics.title'));
  },
  confusions: (app) => openConfusionPairs(app),
  'confusions-empty': (app) => openConfusionPairs(app, []),
  compare: openCompare,
  'pair-drill': async (app) => {
    await openCompare(app);
    await app.pressControl(app.t('compare.drill'));
  },
  lists: (app) => openLists(app, []),
  'list-detail': (app) => openSampleList(app),
  'list-edit': (app) => openSampleList(app, [app.t('lists.edit')]),
  'list-paste-empty': (app) => pasteList(app, ''),
  'list-paste': (app) => pasteList(app, '1. Amsel\n2. Robin\n3. Huppe fasciée\n4. Baumläufer\n5. Pinguin'),
  'exam-setup': (app) => openSampleList(app, [app.t('exam.title')]),
  exam: (app) => openSampleList(app, [app.t('exam.title'), app.t('exam.start')]),
  'exam-result': async (app) => {
    await openSampleList(app, [app.t('exam.title'), app.t('exam.start')]);
    for (let index = 0; index < 4; index++) {
      await app.page.getByRole('textbox').fill('Kohlmeise');
      await app.pressControl(app.t('exam.submit'));
    }
  },
};
