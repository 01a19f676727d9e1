import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../app/renderApp';
import {
  advanceTime,
  openTile,
  pressControl,
  runAccessibilityAction,
  swipeGallery,
} from '../app/userActions';

async function openGallery(settings = {}) {
  const device = await renderApp({ settings });
  await openTile('Gallery');
  return device;
}

it('wraps from the first bird to the last', async () => {
  await openGallery();

  await swipeGallery(200);

  expect(screen.getByRole('img', { name: 'Yellowhammer, 40 of 40' })).toBeVisible();
});

it('wraps from the last bird to the first', async () => {
  await openGallery();

  for (let index = 0; index < 40; index++) await pressControl('Next', 'button', 0);

  expect(screen.getByRole('img', { name: 'Black Redstart, 1 of 40' })).toBeVisible();
});

it('stays on the page after a short drag', async () => {
  await openGallery();

  await swipeGallery(-30);

  expect(screen.getByRole('img', { name: 'Black Redstart, 1 of 40' })).toBeVisible();
});

it.each([
  ['next', 'Blackbird, 2 of 40'],
  ['previous', 'Yellowhammer, 40 of 40'],
])('announces the page after the %s accessibility action', async (actionName, expected) => {
  const device = await openGallery();

  await runAccessibilityAction('img', 'Black Redstart, 1 of 40', actionName);

  expect(device.announcements).toEqual([expected]);
});

it('stays silent with auto-play off', async () => {
  const device = await openGallery({ galleryAutoplay: false });

  await pressControl('Next');

  expect(device.livePlayers).toEqual([]);
});

it('delays auto-play until a screen reader has spoken the name', async () => {
  const device = await openGallery();
  device.isScreenReaderEnabled.setState(true);

  await pressControl('Next');
  expect(device.playingBirdIds).toEqual([]);

  await advanceTime(2600);
  expect(device.playingBirdIds).toEqual(['turdus-merula']);
});

it('hides the caption on a tap', async () => {
  await openGallery();
  const credit = screen.getByText(/^(Illustration|Photo): /);

  await act(async () => fireGestureHandler(getByGestureTestId('galleryTap')));
  await advanceTime(0);

  expect(credit).not.toBeOnTheScreen();
});
