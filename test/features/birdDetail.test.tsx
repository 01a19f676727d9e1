import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../app/renderApp';
import { advanceTime, openBirdDetail, pressControl, TAB_ROLE } from '../app/userActions';
import { buildCard } from '../builders';

async function openBlackcap(options) {
  const device = await renderApp(options);
  await openBirdDetail('Blackcap');
  return device;
}

describe('the Info tab', () => {
  it.each([
    ['Loop', { loop: true }],
    ['Half speed', { playbackRate: 0.5 }],
  ])('applies %s to the next play', async (name, expected) => {
    const device = await openBlackcap();

    await pressControl(name, 'checkbox');
    await pressControl('Blackcap, play');

    expect(device.playingPlayers).toMatchObject([expected]);
  });

  it('plays from the tapped point of the spectrogram', async () => {
    const device = await openBlackcap();

    fireEvent(screen.getByRole('button', { name: /^Spectrogram/ }), 'pressIn', {
      nativeEvent: { locationX: 180 },
    });
    await pressControl(/^Spectrogram/);

    expect(device.playingPlayers).toMatchObject([{ currentTime: 2 }]);
  });

  it('plays the selected recording', async () => {
    const device = await renderApp();
    await openBirdDetail('Blackbird');

    await pressControl(/^Call( 1)?$/, 'radio');

    expect(device.playingRecordings).toMatchObject([{ birdId: 'turdus-merula', type: 'call' }]);
  });

  it('plays a similar bird', async () => {
    const device = await openBlackcap();

    await pressControl('Garden Warbler, play');

    expect(device.playingBirdIds).toEqual(['sylvia-borin']);
  });

  it('opens the comparison with a similar bird', async () => {
    await openBlackcap();

    await pressControl('Compare with Garden Warbler');

    expect(screen.getAllByRole('button', { name: /^Spectrogram/ })).toHaveLength(2);
  });

  it('shows the record of the bird', async () => {
    const stat = {
      played: 4,
      correct: 3,
      lastSeenAt: new Date(2027, 3, 7).toISOString(),
      lastRecordingId: '',
    };

    await openBlackcap({
      progress: { stats: { 'sylvia-atricapilla': stat }, schedule: { 'sylvia-atricapilla': buildCard() } },
    });

    expect(screen.getByText('3 of 4 identified · 3 days ago')).toBeVisible();
    expect(
      screen.getByText('Get it right on 2 more days and it counts as known. Due for review today.'),
    ).toBeVisible();
  });
});

describe('the Wiki tab', () => {
  const getWebView = () => screen.getByLabelText('Wikipedia article');

  beforeEach(async () => {
    await openBlackcap();
    await pressControl('Wiki', TAB_ROLE);
  });

  it('names an HTTP error, although a load event came first', () => {
    fireEvent(getWebView(), 'load');
    fireEvent(getWebView(), 'httpError', { nativeEvent: { statusCode: 503 } });

    expect(
      screen.getByText('Wikipedia could not deliver the article (error 503). Try again later.'),
    ).toBeVisible();
  });

  it('times out when the article does not load', async () => {
    await advanceTime(20_000);

    expect(screen.getByText(/^No connection/)).toBeVisible();
  });

  it('loads again on Retry', async () => {
    await advanceTime(20_000);

    await pressControl('Retry');

    expect(screen.getByText('Loading the article…')).toBeVisible();
  });

  it('opens a link to another host in the system browser', () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    const shouldLoad = getWebView().props.onShouldStartLoadWithRequest({ url: 'https://example.org/' });

    expect(shouldLoad).toBe(false);
    expect(openURL).toHaveBeenCalledWith('https://example.org/');
  });
});
