import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, setAppState } from '../app/renderApp';
import {
  checkAnswers,
  getAnswerNames,
  getBirdName,
  playCorrectRounds,
  pressControl,
  startQuiz,
} from '../app/userActions';

const FIVE_BIRD_POOL = ['turdus-merula', 'erithacus-rubecula', 'parus-major', 'pica-pica', 'apus-apus'];

async function renderQuiz(quiz = {}) {
  const device = await renderApp({ quiz });
  await startQuiz();
  return device;
}

it('loops all targets', async () => {
  const device = await renderQuiz({ simultaneous: 3 });

  expect(device.playingPlayers.map((player) => player.loop)).toEqual([true, true, true]);
});

it('stays paused after the app returns from the background', async () => {
  const device = await renderQuiz();

  await setAppState('background');
  await setAppState('active');

  expect(device.playingPlayers).toEqual([]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
});

it('pauses on the magic tap', async () => {
  const device = await renderQuiz();

  fireEvent(screen.getByRole('button', { name: 'Pause' }), 'magicTap');

  expect(device.playingPlayers).toEqual([]);
});

it('waits for Play with a screen reader on', async () => {
  const device = await renderApp();
  device.isScreenReaderEnabled.setState(true);

  await startQuiz();

  expect(device.playingPlayers).toEqual([]);
});

describe('replay', () => {
  it('is hidden at a limit of 0', async () => {
    await renderQuiz({ replays: 0 });

    expect(screen.queryByRole('button', { name: /^Replay/ })).toBeNull();
  });

  it('is disabled once used up', async () => {
    await renderQuiz({ replays: 1 });

    await pressControl('Replay, 1 left');

    expect(screen.getByRole('button', { name: 'Replay, 0 left' })).toBeDisabled();
  });

  it('is not used by pause and resume', async () => {
    await renderQuiz({ replays: 1 });

    await pressControl('Pause');
    await pressControl('Play');

    expect(screen.getByRole('button', { name: 'Replay, 1 left' })).toBeEnabled();
  });
});

describe('after Check', () => {
  it('the next round is loaded and silent', async () => {
    const device = await renderQuiz({ simultaneous: 6, choices: 12 });

    await pressControl('I don’t know');

    expect(device.livePlayers.map((player) => player.isPlaying)).toEqual(Array(6).fill(false));
  });

  it('a target plays the recording that was in the mix', async () => {
    const device = await renderQuiz({ simultaneous: 3, recordingFilter: 'call' });
    const [recording] = device.playingRecordings;
    await pressControl('I don’t know');

    await pressControl(`${getBirdName(recording.birdId)}, Missed`);

    expect(device.playingRecordings).toEqual([recording]);
  });

  it('Next stops a bird that plays alone', async () => {
    const device = await renderQuiz();
    const { targets, distractors } = getAnswerNames(device);
    await checkAnswers(targets);
    await pressControl(distractors[0]);

    await pressControl('Next');

    expect(device.playingBirdIds).toEqual(device.storedRound.targetBirdIds);
  });
});

describe('with an unreadable recording', () => {
  it('the quiz is completed without that bird', async () => {
    const device = await renderApp({ quiz: { pool: FIVE_BIRD_POOL, simultaneous: 4, rounds: 5 } });
    device.unreadableBirdIds.add('pica-pica');
    await startQuiz();

    await playCorrectRounds(device, 5);

    expect(device.storedProgress.session).toMatchObject({ excludedBirdIds: ['pica-pica'], score: 20 });
  });

  it('the quiz ends with a message and its checked rounds when too few birds remain', async () => {
    const device = await renderQuiz({ pool: FIVE_BIRD_POOL, choices: 5 });
    FIVE_BIRD_POOL.forEach((birdId) => device.unreadableBirdIds.add(birdId));

    await playCorrectRounds(device, 1);

    expect(screen.getByText(/^This ended early/)).toBeVisible();
    expect(screen.getByText('1 of 1 point')).toBeVisible();
  });
});
