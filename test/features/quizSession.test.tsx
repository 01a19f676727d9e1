import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { renderApp, restartApp } from '../app/renderApp';
import {
  checkAnswers,
  getAnswerNames,
  playCorrectRounds,
  pressControl,
  runAccessibilityAction,
  startQuiz,
} from '../app/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

let device;

beforeEach(async () => {
  device = await renderApp({ quiz: { rounds: 5, replays: 2 } });
  await startQuiz();
});

describe('Check', () => {
  it('is disabled without a selection', () => {
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('does not trigger Next on a double tap', async () => {
    await pressControl(getAnswerNames(device).targets[0]);

    await pressControl('Check', 'button', 120);
    await pressControl('Next');

    expect(screen.getByRole('heading', { name: 'Round 1 of 5' })).toBeVisible();
  });

  it('is an accessibility action of each answer', async () => {
    const [name] = getAnswerNames(device).targets;
    await pressControl(name);

    await runAccessibilityAction('button', name, 'check');

    expect(screen.getByText('1 point')).toBeVisible();
  });

  it('gives haptic feedback', async () => {
    await checkAnswers(getAnswerNames(device).targets);

    expect(notificationAsync).toHaveBeenLastCalledWith('success');
  });
});

it('moves the screen reader focus to the heading on Next', async () => {
  await pressControl('I don’t know');
  device.isScreenReaderEnabled.setState(true);

  await pressControl('Next');

  expect(device.moveFocus.mock.calls.map(([view]) => view.props['aria-label'])).toEqual(['Round 2 of 5']);
});

it('continues when leaving is cancelled', async () => {
  await pressControl('Close');

  await pressControl('Cancel');

  expect(screen.getByRole('heading', { name: 'Round 1 of 5' })).toBeVisible();
});

it('needs no confirmation to leave after the last Check', async () => {
  await playCorrectRounds(device, 4);
  await pressControl('I don’t know');

  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'Pirol' })).toBeVisible();
});

describe('after process death', () => {
  it('Resume returns the round paused, with its selection and replays', async () => {
    const [name] = getAnswerNames(device).distractors;
    await pressControl(name);
    await pressControl('Replay, 2 left');
    await restartApp(device);

    await pressControl('Resume');

    expect(screen.getByRole('button', { name })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Replay, 1 left' })).toBeVisible();
    expect(device.playingPlayers).toEqual([]);
  });

  it('starting another session asks before it discards this one', async () => {
    await restartApp(device);

    await pressControl(/^Start/);
    await pressControl('Cancel');

    expect(device.storedProgress.session).toMatchObject({ mode: 'quiz', state: 'running' });
  });

  it('Discard abandons the session', async () => {
    await restartApp(device);

    await pressControl('Discard');

    expect(device.storedProgress.session.state).toBe('abandoned');
  });
});

describe('the result with one of five missed', () => {
  let missedBirdIds;

  beforeEach(async () => {
    missedBirdIds = device.playingBirdIds;
    await pressControl('I don’t know');
    await pressControl('Next');
    await playCorrectRounds(device, 4);
  });

  it('shows the score and the percentage', () => {
    expect(screen.getByRole('img', { name: '80%, 4 of 5 points' })).toBeVisible();
  });

  it('plays the missed bird', async () => {
    await pressControl(/, play$/);

    expect(device.playingBirdIds).toEqual(missedBirdIds);
  });

  it('starts a practice of the missed bird', async () => {
    await pressControl('Practise this bird');

    expect(device.storedProgress.session).toMatchObject({ mode: 'practice', poolBirdIds: missedBirdIds });
  });

  it('starts another quiz on Play again', async () => {
    await pressControl('Play again');

    expect(screen.getByRole('heading', { name: 'Round 1 of 5' })).toBeVisible();
    expect(device.playingPlayers).toHaveLength(1);
  });
});
