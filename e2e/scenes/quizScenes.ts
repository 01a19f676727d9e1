import type { QuizSettings } from '@/quiz/settings';
import type { AppPage } from '../support/AppPage';
import type { Scene } from './Scene';

/** Starts with the longest German and French names. */
const POOL = [
  'regulus-regulus',
  'phoenicurus-phoenicurus',
  'erithacus-rubecula',
  'cyanistes-caeruleus',
  'carduelis-carduelis',
  'oriolus-oriolus',
  'certhia-brachydactyla',
  'sylvia-atricapilla',
  'dendrocopos-major',
  'prunella-modularis',
  'strix-aluco',
  'anas-platyrhynchos',
];

function startRound(
  app: AppPage,
  simultaneous: number,
  choices: number,
  quiz?: Partial<QuizSettings>,
): Promise<void> {
  return app.startQuiz({ quiz: { simultaneous, choices, rounds: 5, pool: POOL.slice(0, choices), ...quiz } });
}

async function checkRound(app: AppPage, simultaneous: number, choices: number): Promise<void> {
  await startRound(app, simultaneous, choices);
  await app.selectAnswers(1);
  await app.pressControl(app.t('play.check'));
}

async function openSetup(app: AppPage, quiz?: Partial<QuizSettings>): Promise<void> {
  await app.openHome({ quiz });
  await app.openTile(app.t('quiz.title'));
}

export const QUIZ_SCENES: Record<string, Scene> = {
  setup: (app) => openSetup(app),
  'setup-small-pool': async (app) => {
    await openSetup(app, { simultaneous: 4, pool: POOL.slice(0, 3) });
    await app.page.getByRole('switch').scrollIntoViewIfNeeded();
  },
  'setup-pool-picker': async (app) => {
    await openSetup(app);
    await app.pressControl(app.t('setup.choose'), 'radio');
    await app.page.getByRole('checkbox').first().click();
  },
  'round-4': (app) => startRound(app, 1, 4),
  'round-4-checked': (app) => checkRound(app, 1, 4),
  'round-6': async (app) => {
    await startRound(app, 2, 6, { replays: 2 });
    await app.selectAnswers();
  },
  'round-6-checked': (app) => checkRound(app, 2, 6),
  'round-9-no-images': (app) => startRound(app, 4, 9, { showImages: false, replays: 0 }),
  'round-12': (app) => startRound(app, 6, 12),
  'round-12-checked': (app) => checkRound(app, 6, 12),
  'round-leave': async (app) => {
    await startRound(app, 1, 4);
    await app.pressControl(app.t('common.close'));
  },
  'round-write-failed': async (app) => {
    await startRound(app, 1, 4);
    await app.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Injected write failure');
      };
    });
    await app.selectAnswers();
  },
  'home-resume': async (app) => {
    await startRound(app, 1, 4);
    await app.page.reload();
    await app.getControl(app.t('resume.action')).waitFor();
  },
  result: async (app) => {
    await startRound(app, 1, 12);
    await app.playRounds([1, 0, 0, 1, 0]);
  },
  'result-perfect': async (app) => {
    await startRound(app, 1, 4);
    await app.playRounds([0, 0, 0, 0, 0]);
  },
  'result-ended-early': async (app) => {
    await app.page.route(/\.mp3/, (route) => route.fulfill({ body: 'not audio' }));
    await startRound(app, 1, 4);
    await app.getControl(app.t('common.done')).waitFor();
  },
};
