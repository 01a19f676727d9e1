import { fireEvent, screen } from '@testing-library/react-native';
import seedrandom from 'seedrandom';
import { renderApp } from '../app/renderApp';
import { TestDevice } from '../app/TestDevice';
import { advanceTime, playCorrectRounds, pressControl, startQuiz } from '../app/userActions';

const PROGRESS_KEY = 'pirol.progress.v1';
const countPlayed = (device) =>
  Object.values(device.storedProgress.stats).reduce((sum, stat) => sum + stat.played, 0);

async function resumeAndFinishQuiz(device) {
  if (device.storedProgress.session.state === 'finished') return;
  const remainingRoundCount =
    5 - device.storedProgress.session.rounds.filter((round) => round.checked).length;
  await pressControl('Resume');
  await pressControl(/^(Next|Play)$/);
  // playCorrectRounds expects a round without a selection.
  screen.queryAllByRole('button', { selected: true }).forEach((answer) => fireEvent.press(answer));
  await playCorrectRounds(device, remainingRoundCount);
}

it('counts each round once, whichever write of a quiz was the last before process death', async () => {
  const firstDevice = await renderApp({ quiz: { rounds: 5 } });
  await startQuiz();
  await playCorrectRounds(firstDevice, 5);
  const playedCounts = [];

  for (const snapshot of firstDevice.keyValueStore.snapshots) {
    screen.unmount();
    const device = new TestDevice();
    snapshot.forEach((value, key) => device.keyValueStore.values.set(key, value));
    await renderApp({ device });
    await resumeAndFinishQuiz(device);
    playedCounts.push(countPlayed(device));
  }

  // One write for Start, five for selections, five for Check and four for Next.
  expect(playedCounts).toEqual(Array(15).fill(5));
});

it.each([1, 2, 3])('counts each round once when half of the writes fail (seed %d)', async (seed) => {
  const device = await renderApp({ quiz: { rounds: 5 } });
  const random = seedrandom(String(seed));
  device.keyValueStore.shouldFailWrite = () => random() < 0.5;

  await startQuiz();
  await playCorrectRounds(device, 5);
  await advanceTime(120_000);

  expect(countPlayed(device)).toBe(5);
});

it('shows a failed write until Retry succeeds', async () => {
  const device = await renderApp();
  device.keyValueStore.shouldFailWrite = () => true;
  await startQuiz();
  const banner = screen.getByText(/^Your latest changes could not be saved/);

  device.keyValueStore.shouldFailWrite = () => false;
  await pressControl('Retry');

  expect(banner).not.toBeOnTheScreen();
});

it('says that nothing is saved after a failed read', async () => {
  const device = new TestDevice();
  device.keyValueStore.unreadableKeys.add(PROGRESS_KEY);

  await renderApp({ device });

  expect(screen.getByText(/^Your saved data could not be read/)).toBeVisible();
});

it('says that corrupt data was reset', async () => {
  const device = new TestDevice();
  device.keyValueStore.values.set(PROGRESS_KEY, '{"session":');

  await renderApp({ device });

  expect(screen.getByText(/^Some saved data was damaged/)).toBeVisible();
});
