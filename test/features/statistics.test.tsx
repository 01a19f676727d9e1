import { screen } from '@testing-library/react-native';
import { getCalendarDay } from '@/quiz/calendarDay';
import { renderApp } from '../app/renderApp';
import { openTile, pressControl } from '../app/userActions';
import { buildCard } from '../builders';

const YESTERDAY = new Date(2027, 3, 9, 23, 50);
const buildStat = (correct) => ({
  played: 4,
  correct,
  lastSeenAt: YESTERDAY.toISOString(),
  lastRecordingId: '',
});
const listRowLabels = () =>
  screen.getAllByRole('button', { name: /identified|Not played/ }).map((row) => row.props.accessibilityLabel);

let device;

beforeEach(async () => {
  const day = getCalendarDay(YESTERDAY);
  device = await renderApp({
    settings: { proUnlocked: true },
    lists: [{ id: 'garden', name: 'My garden', birdIds: ['pica-pica'] }],
    progress: {
      stats: { 'turdus-merula': buildStat(4), 'erithacus-rubecula': buildStat(1) },
      schedule: { 'turdus-merula': buildCard({ streak: 3 }), 'erithacus-rubecula': buildCard() },
      history: [
        { day: day - 14, played: 4, correct: 2 },
        { day, played: 4, correct: 3 },
      ],
      confusions: [{ targetBirdId: 'erithacus-rubecula', selectedBirdId: 'turdus-merula', count: 2 }],
    },
  });
  await openTile('Statistics');
});

it('sorts the weakest bird first and unplayed birds last', () => {
  expect(listRowLabels().slice(0, 3)).toEqual([
    'Robin, 25%, 1 of 4 identified · yesterday',
    'Blackbird, 100%, 4 of 4 identified · yesterday',
    'Black Redstart, Not played yet',
  ]);
});

it('sorts by name', async () => {
  await pressControl('By name', 'radio');

  expect(listRowLabels()[0]).toBe('Black Redstart, Not played yet');
});

it('counts known, learning and new birds', () => {
  expect(screen.getByText('1 of 40 known')).toBeVisible();
  expect(screen.getByText('1 learning · 38 new')).toBeVisible();
});

it('gives the weekly chart a text equivalent', () => {
  expect(
    screen.getByRole('img', { name: 'Percent right, by week. 2 weeks ago: 50%. Last 7 days: 75%' }),
  ).toBeVisible();
});

describe('Reset', () => {
  beforeEach(async () => {
    await pressControl('Reset statistics');
    await pressControl('Reset');
  });

  it('clears statistics, schedule, confusions and history', () => {
    expect(device.storedProgress).toEqual({
      session: null,
      stats: {},
      schedule: {},
      confusions: [],
      history: [],
    });
  });

  it('keeps the unlock and the lists', () => {
    expect(JSON.parse(device.keyValueStore.values.get('pirol.settings.v1')).proUnlocked).toBe(true);
    expect(device.keyValueStore.values.get('pirol.lists.v1')).toContain('My garden');
  });
});
