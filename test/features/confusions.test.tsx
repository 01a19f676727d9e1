import { screen } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import { TEST_CATALOG } from '../app/TestDevice';
import {
  checkAnswers,
  getAnswerNames,
  openTile,
  playCorrectRounds,
  pressControl,
  startQuiz,
} from '../app/userActions';

describe('after a wrong answer', () => {
  let targetName, wrongName;

  beforeEach(async () => {
    const device = await renderApp({
      quiz: { pool: ['turdus-merula', 'erithacus-rubecula', 'parus-major', 'pica-pica'] },
    });
    await startQuiz();
    ({
      targets: [targetName],
      distractors: [wrongName],
    } = getAnswerNames(device));
    await checkAnswers([wrongName]);
  });

  it('Statistics lists the pair', async () => {
    await pressControl('Close');
    await pressControl('Leave');

    await openTile('Statistics');
    await openTile('Mix-ups');

    expect(
      screen.getByRole('button', { name: `${targetName} and ${wrongName}, Mixed up once` }),
    ).toBeVisible();
  });

  it('Compare offers both birds', async () => {
    await pressControl('Compare');

    expect(screen.getByRole('button', { name: `${targetName}, play` })).toBeVisible();
    expect(screen.getByRole('button', { name: `${wrongName}, play` })).toBeVisible();
  });

  it('the quiz continues after Compare', async () => {
    for (const name of ['Compare', 'Back', 'Next']) await pressControl(name);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });
});

describe('Compare, opened from Statistics', () => {
  let device;

  beforeEach(async () => {
    const stats = {
      'sylvia-borin': { played: 2, correct: 0, lastSeenAt: '2027-04-01T10:00:00.000Z', lastRecordingId: '' },
    };
    const confusions = [{ targetBirdId: 'sylvia-borin', selectedBirdId: 'sylvia-atricapilla', count: 2 }];
    device = await renderApp({ progress: { stats, confusions } });
    for (const title of ['Statistics', 'Mix-ups', 'Garden Warbler and Blackcap']) await openTile(title);
  });

  it('says how to tell the pair apart', () => {
    const { tip } = TEST_CATALOG.comparisonTips.find(
      ({ birdIds }) => birdIds.join() === 'sylvia-atricapilla,sylvia-borin',
    );

    expect(screen.getByText(tip.en)).toBeVisible();
  });

  it('plays one bird at a time', async () => {
    await pressControl('Blackcap, play');
    await pressControl('Garden Warbler, play');

    expect(device.playingBirdIds).toEqual(['sylvia-borin']);
  });

  it('clears the pair after a drill with nine correct', async () => {
    for (const name of ['Drill this pair', 'I don’t know', 'Next']) await pressControl(name);

    await playCorrectRounds(device, 9);
    await pressControl('Close');
    await pressControl('Back');

    expect(screen.getByText(/^No mix-ups/)).toBeVisible();
  });
});
