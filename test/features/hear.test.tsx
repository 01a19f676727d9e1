import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, resizeWindow, restartApp, setAppState } from '../app/renderApp';
import { advanceTime, openTile, pressControl, typeText } from '../app/userActions';

const listRowNames = () =>
  screen
    .queryAllByRole('button', { name: /, play$/ })
    .map((row) => row.props.accessibilityLabel.replace(', play', ''));

async function openHear(options = { settings: {} }) {
  const device = await renderApp(options);
  await openTile('Hear');
  return device;
}

async function playBlackbird(options) {
  const device = await openHear(options);
  await pressControl('Blackbird, play');
  return device;
}

describe('playback', () => {
  it.each([
    ['a second tap', () => pressControl('Blackbird, stop')],
    ['leaving the screen', () => pressControl('Back')],
    ['going to the background', () => setAppState('background')],
  ])('stops on %s', async (_, runAction) => {
    const device = await playBlackbird();

    await runAction();

    expect(device.livePlayers).toEqual([]);
  });

  it('shows Play again after the system has paused it', async () => {
    const device = await playBlackbird();

    act(() => device.playingPlayers[0].pause());
    await advanceTime(300);

    expect(screen.getByRole('button', { name: 'Blackbird, play' })).toBeVisible();
  });

  it('leaves only the last bird after fifty rapid taps', async () => {
    const device = await openHear();
    const rows = ['Blackbird, play', 'Blackcap, play'].map((name) => screen.getByRole('button', { name }));

    for (let index = 0; index < 50; index++) fireEvent.press(rows[index % 2]);
    await advanceTime(100);

    expect(device.livePlayers).toHaveLength(1);
    expect(device.playingBirdIds).toEqual(['sylvia-atricapilla']);
  });

  it('continues through a rotation', async () => {
    const device = await playBlackbird();

    await resizeWindow(844, 390);

    expect(device.playingBirdIds).toEqual(['turdus-merula']);
  });

  it('gives the headphone notice on the first play only', async () => {
    const device = await playBlackbird({});

    await restartApp(device);
    await openTile('Hear');
    await pressControl('Blackbird, play');

    expect(device.announcements).toEqual([
      'Outdoors, please use headphones: playback disturbs breeding birds.',
    ]);
  });

  it('shows a hint at volume 0', async () => {
    await playBlackbird({ settings: { volume: 0 } });

    expect(screen.getByText('The call volume is at 0. Turn it up in Settings.')).toBeOnTheScreen();
  });

  it('reports an unreadable recording', async () => {
    const device = await openHear();
    device.unreadableBirdIds.add('turdus-merula');

    await pressControl('Blackbird, play');

    expect(screen.getByText('This recording could not be played.')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('filters by a part of the name', async () => {
    await openHear();

    await typeText(/^Search/, 'redstart');

    expect(listRowNames()).toEqual(['Redstart', 'Black Redstart']);
  });

  it('hides its letter sections while searching', async () => {
    await openHear();
    const letter = screen.getByRole('heading', { name: 'B' });

    await typeText(/^Search/, 'b');

    expect(letter).not.toBeOnTheScreen();
  });

  it('offers all birds again when nothing matches', async () => {
    await openHear();
    await typeText(/^Search/, 'penguin');

    await pressControl('Show all birds');

    expect(listRowNames()).toContain('Blackbird');
  });

  it('filters by habitat', async () => {
    await openHear();

    await pressControl('Wetland', 'checkbox');

    expect(listRowNames()).toContain('Mallard');
    expect(listRowNames()).not.toContain('Blackbird');
  });

  it('leaves out a bird that is absent this month', async () => {
    const device = await renderApp();
    device.now = new Date(2027, 0, 9);
    await openTile('Hear');
    await typeText(/^Search/, 'Swift');
    const swiftRow = screen.getByRole('button', { name: 'Swift, play' });

    await pressControl('Here in January', 'checkbox');

    expect(swiftRow).not.toBeOnTheScreen();
  });

  it('opens Bird Detail on a long press', async () => {
    await openHear();

    fireEvent(screen.getByRole('button', { name: 'Blackbird, play' }), 'longPress');
    await advanceTime(400);

    expect(screen.getByRole('heading', { name: 'Blackbird' })).toBeVisible();
  });
});
