import { buildRecording } from '../../test/builders';
import { FakePlayer, LOAD_DELAY_MS } from '../../test/fakes/FakePlayer';
import { AudioMixer } from './AudioMixer';

let mixer, players, onUnreadable, logError;

/** Each bird id is also the load result of its player. */
function loadMix(birdIds) {
  const tracks = birdIds.map((birdId, index) => ({
    recording: buildRecording(birdId),
    offsetSec: 0.5 + index,
  }));
  mixer.loadMix({ tracks, isLooping: true, onUnreadable });
}

function playMix(birdIds = ['ready', 'ready']) {
  loadMix(birdIds);
  mixer.playMix();
  jest.advanceTimersByTime(LOAD_DELAY_MS);
}

const listPlayerValues = (key) => players.map((player) => player[key]);

beforeEach(() => {
  jest.useFakeTimers();
  players = [];
  onUnreadable = jest.fn();
  logError = jest.fn();
  const createPlayer = (recording) => {
    players.push(new FakePlayer(recording.birdId));
    return players.at(-1);
  };
  mixer = new AudioMixer({
    createPlayer,
    getVolume: () => 0.8,
    logError,
    onPlay: jest.fn(),
    onSoloError: jest.fn(),
  });
});

it('scales the volume by 1/√n', () => {
  playMix(['ready', 'ready', 'ready', 'ready']);

  expect(listPlayerValues('volume')).toEqual([0.4, 0.4, 0.4, 0.4]);
});

it('requests audio focus, so that a phone call pauses it', () => {
  playMix(['ready']);

  expect(listPlayerValues('audioMixingMode')).toEqual(['auto']);
});

it('starts no player while one is loading', () => {
  playMix(['ready', 'stall']);

  expect(listPlayerValues('isPlaying')).toEqual([false, false]);
});

it('starts all players in the tick in which the last becomes ready', () => {
  playMix(['ready', 'stall']);

  players[1].finishLoading('ready');

  expect(listPlayerValues('isPlaying')).toEqual([true, true]);
});

it('restarts from the same offsets', () => {
  playMix();
  players.forEach((player) => player.advanceTo(7));

  mixer.restartMix();

  expect(listPlayerValues('currentTime')).toEqual([0.5, 1.5]);
});

it('pauses all players when the system pauses one', () => {
  playMix();

  players[0].pause();
  jest.advanceTimersByTime(300);

  expect(listPlayerValues('isPlaying')).toEqual([false, false]);
  expect(mixer.mixStatus.getState()).toBe('paused');
});

it('keeps playing across the pause that a loop reports', () => {
  playMix();

  players[0].playToEnd();
  jest.advanceTimersByTime(1000);

  expect(listPlayerValues('isPlaying')).toEqual([true, true]);
});

it('does not take slow buffering for an interruption', () => {
  playMix();

  players[0].startBuffering();
  jest.advanceTimersByTime(2000);
  players[0].finishLoading('ready');

  expect(listPlayerValues('isPlaying')).toEqual([true, true]);
});

it('pauses a player that starts unrequested', () => {
  playMix();
  mixer.pauseAll();

  players[0].play();

  expect(listPlayerValues('isPlaying')).toEqual([false, false]);
});

it('cancels a pending start when the app goes to the background', () => {
  playMix(['stall']);

  mixer.setAppActive(false);
  players[0].finishLoading('ready');

  expect(listPlayerValues('isPlaying')).toEqual([false]);
});

it('starts nothing while the app is in the background', () => {
  mixer.setAppActive(false);

  mixer.playSolo(buildRecording('ready'));

  expect(players).toEqual([]);
});

it.each(['error', 'stall'])('reports the bird whose load result is %s', (birdId) => {
  playMix(['ready', birdId]);

  jest.advanceTimersByTime(8000);

  expect(onUnreadable.mock.calls).toEqual([[birdId]]);
});

it('logs the file of an unreadable recording', () => {
  playMix(['error']);

  expect(logError).toHaveBeenCalledWith('Unreadable recording file=error/error-song.mp3', expect.any(Error));
});

it('pauses the mix for a solo', () => {
  playMix();

  mixer.playSolo(buildRecording('ready'));
  jest.advanceTimersByTime(LOAD_DELAY_MS);

  expect(listPlayerValues('isPlaying')).toEqual([false, false, true]);
});

it('releases a solo at its end', () => {
  mixer.playSolo(buildRecording('ready'));
  jest.advanceTimersByTime(LOAD_DELAY_MS);

  players[0].playToEnd();

  expect(listPlayerValues('isReleased')).toEqual([true]);
});
