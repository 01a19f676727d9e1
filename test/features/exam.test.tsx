import { act, screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../app/renderApp';
import { getBirdName, openTile, pressControl, typeText } from '../app/userActions';

const BIRD_IDS = [
  'cuculus-canorus',
  'fringilla-coelebs',
  'luscinia-megarhynchos',
  'sturnus-vulgaris',
  'turdus-merula',
];

let device;

async function answerRounds(roundCount, formatAnswer = (name) => name) {
  for (let index = 0; index < roundCount; index++) {
    await typeText('Name of the bird', formatAnswer(getBirdName(device.playingBirdIds[0])));
    await pressControl('Answer');
  }
}

const playToEnd = () => act(() => device.playingPlayers[0].playToEnd());

beforeEach(async () => {
  device = await renderApp({ settings: {}, lists: [{ id: 'course', name: 'Course', birdIds: BIRD_IDS }] });
  await pressControl('Lists');
  await openTile('Course');
  await pressControl('Exam');
  await pressControl('Start the exam');
});

it('asks each bird of the list once', async () => {
  await answerRounds(5);

  expect(device.storedProgress.session.rounds.flatMap((round) => round.targetBirdIds).sort()).toEqual(
    BIRD_IDS,
  );
});

it('allows two plays without looping', async () => {
  playToEnd();
  await pressControl('Play');
  playToEnd();

  expect(device.playingPlayers).toEqual([]);
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

it('does not count a pause as a play', async () => {
  await pressControl('Pause');
  await pressControl('Play');

  expect(screen.getByText('1 play left')).toBeVisible();
});

it('keeps the play count across process death', async () => {
  await restartApp(device);

  await pressControl('Resume');

  expect(screen.getByText('1 play left')).toBeVisible();
});

it('gives no feedback before the end', async () => {
  await answerRounds(1, () => 'Penguin');

  expect(screen.getByRole('heading', { name: 'Round 2 of 5' })).toBeVisible();
  expect(device.announcements).toEqual([]);
});

it('forgives one typo', async () => {
  await answerRounds(5, (name) => name.slice(0, -1));

  expect(screen.getByText('5 of 5 points')).toBeVisible();
});

it.each([
  [4, 'Passed!'],
  [3, 'Not passed yet'],
])('with %d of 5 says "%s"', async (correctCount, expectedTitle) => {
  await answerRounds(correctCount);
  await answerRounds(5 - correctCount, () => 'Penguin');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('shows at the end what was typed for a missed bird', async () => {
  await answerRounds(1, () => 'Penguin');
  await answerRounds(4);

  expect(screen.getByText('You wrote “Penguin”')).toBeVisible();
});
