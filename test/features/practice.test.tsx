import { TZDate } from '@date-fns/tz';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { getCalendarDay } from '@/quiz/calendarDay';
import { renderApp, setAppState } from '../app/renderApp';
import { TEST_CATALOG } from '../app/TestDevice';
import { advanceTime, playCorrectRounds, pressControl } from '../app/userActions';
import { buildCard } from '../builders';

const BLACKBIRD_ONLY = {
  settings: { practiceListId: 'one' },
  lists: [{ id: 'one', name: 'One', birdIds: ['turdus-merula'] }],
};

async function returnToApp(device, now) {
  device.now = now;
  await setAppState('active');
}

async function learnBlackbird(now = new Date(2027, 3, 10, 12)) {
  const device = await renderApp(BLACKBIRD_ONLY);
  await returnToApp(device, now);
  await pressControl(/^Start/);
  await pressControl('Test me');
  await playCorrectRounds(device, 2);
  await pressControl('Done');
  return device;
}

async function reviewAfterDays(device, dayCount) {
  await returnToApp(device, addDays(device.now, dayCount));
  await pressControl(/^Start/);
  await playCorrectRounds(device, 1);
  await pressControl('Done');
}

it('introduces a new bird with its recording and mnemonic before any question', async () => {
  const device = await renderApp();

  await pressControl('Start · 2 min');

  expect(screen.getByRole('heading', { name: 'New bird 1 of 3' })).toBeVisible();
  expect(
    screen.getByText(TEST_CATALOG.birds.find((bird) => bird.id === 'turdus-merula').mnemonic.en),
  ).toBeVisible();
  expect(device.playingBirdIds).toEqual(['turdus-merula']);
});

it('does not skip the first round on a double tap on the last introduction', async () => {
  const device = await renderApp(BLACKBIRD_ONLY);
  await pressControl(/^Start/);

  await pressControl('Test me', 'button', 100);
  await pressControl('I don’t know');

  expect(device.storedProgress.stats).toEqual({});
});

it('offers more new birds when nothing is due', async () => {
  const device = await renderApp();
  for (const name of [/^Start/, 'Next bird', 'Next bird', 'Test me']) await pressControl(name);

  await playCorrectRounds(device, 6);
  await pressControl('Done');

  expect(screen.getByText('Nothing to review today')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Learn 3 more' })).toBeEnabled();
});

it('can be limited to a list', async () => {
  const device = await renderApp({ lists: [{ id: 'pond', name: 'Pond', birdIds: ['anas-platyrhynchos'] }] });

  await pressControl('Choose the birds to practise');
  await pressControl('Pond', 'radio');
  await pressControl(/^Start/);

  expect(device.playingBirdIds).toEqual(['anas-platyrhynchos']);
});

it('counts a bird as mastered after correct answers on three days', async () => {
  const device = await learnBlackbird();

  await reviewAfterDays(device, 5);
  await reviewAfterDays(device, 30);

  expect(screen.getByText('One · 1 of 1 known')).toBeVisible();
});

it('no longer counts a mastered bird after a miss', async () => {
  await renderApp({
    ...BLACKBIRD_ONLY,
    progress: { schedule: { 'turdus-merula': buildCard({ streak: 3 }) } },
  });

  for (const name of [/^Start/, 'I don’t know', 'Close', 'Leave']) await pressControl(name);

  expect(screen.getByText('One · 0 of 1 known')).toBeVisible();
});

it('makes a bird due at midnight while Home is open', async () => {
  const device = await learnBlackbird(new Date(2027, 3, 10, 23, 58));

  device.now = new Date(2027, 3, 11, 0, 1);
  await advanceTime(60_000);

  expect(screen.getByText('1 to review')).toBeVisible();
});

describe('after a time zone change', () => {
  const INSTANT = '2027-04-10T16:00:00Z';

  it('a bird is due where it is already tomorrow', async () => {
    const device = await learnBlackbird(new TZDate(INSTANT, 'Europe/Berlin'));

    await returnToApp(device, new TZDate(INSTANT, 'Asia/Tokyo'));

    expect(screen.getByText('1 to review')).toBeVisible();
  });

  it('nothing is due where it is still yesterday', async () => {
    const device = await learnBlackbird(new TZDate(INSTANT, 'Asia/Tokyo'));

    await returnToApp(device, new TZDate(INSTANT, 'Europe/Berlin'));

    expect(screen.getByText('Nothing to review today')).toBeVisible();
  });
});

it('still takes three minutes after 60 days away', async () => {
  const reviewDay = getCalendarDay(new Date(2027, 3, 10));
  const lightBirds = TEST_CATALOG.birds.filter((bird) => bird.edition === 'light').slice(0, 30);
  const schedule = Object.fromEntries(
    lightBirds.map((bird) => [bird.id, buildCard({ reviewDay, dueDay: reviewDay + 3 })]),
  );
  const device = await renderApp({ progress: { schedule } });

  await returnToApp(device, addDays(device.now, 60));

  expect(screen.getByText('16 to review')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start · 3 min' })).toBeEnabled();
});
