import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { renderApp, resizeWindow } from '../app/renderApp';
import { openBirdDetail, openTile, pressControl, swipeGallery, TAB_ROLE } from '../app/userActions';

it('AC1: a fresh install plays the first bird of Hear', async () => {
  const device = await renderApp();
  await openTile('Hear');

  await pressControl('Black Redstart, play');

  expect(device.playingBirdIds).toEqual(['phoenicurus-ochruros']);
});

it('AC1: a fresh install lists 40 birds', async () => {
  await renderApp();

  await openTile('Hear');

  // The list is virtualized, so only its first rows are mounted.
  const items = screen.UNSAFE_getByType(FlatList).props.data;
  expect(items.filter((item) => item.scientificName)).toHaveLength(40);
});

it('AC2: the Info tab shows the facts without loading a page', async () => {
  await renderApp();

  await openBirdDetail('Blackbird');

  expect(screen.getByText('27 cm')).toBeVisible();
  expect(screen.getByText('36 cm')).toBeVisible();
  expect(screen.getByText('Here: all year')).toBeVisible();
  expect(screen.queryByLabelText('Wikipedia article', { includeHiddenElements: true })).toBeNull();
});

it('AC2: the Wiki tab offers Retry without a connection', async () => {
  await renderApp();
  await openBirdDetail('Blackbird');
  await pressControl('Wiki', TAB_ROLE);

  fireEvent(screen.getByLabelText('Wikipedia article'), 'error', { preventDefault: jest.fn() });

  expect(
    screen.getByText('No connection – the article needs internet. The Info tab works offline.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

it('AC3: the Wiki tab loads the article in the current language', async () => {
  await renderApp({ systemLanguage: 'de-CH' });
  await openTile('Hören');
  await pressControl('Steckbrief: Amsel');
  await pressControl('Wiki', TAB_ROLE);

  fireEvent(screen.getByLabelText('Wikipedia-Artikel'), 'load');

  expect(screen.getByLabelText('Wikipedia-Artikel')).toHaveProp('source', {
    uri: 'https://de.wikipedia.org/wiki/Amsel',
  });
  expect(screen.queryByText(/wird geladen/)).toBeNull();
});

it('AC4: swiping left in the gallery shows and plays the second bird', async () => {
  const device = await renderApp();
  await openTile('Gallery');

  await swipeGallery(-200);

  expect(screen.getByRole('img', { name: 'Blackbird, 2 of 40' })).toBeVisible();
  expect(device.playingBirdIds).toEqual(['turdus-merula']);
});

it('AC11: French applies to the names and the interface', async () => {
  await renderApp();
  await openTile('Settings');

  await pressControl('Français', 'radio');
  await pressControl('Retour');
  await openTile('Écouter');

  expect(screen.getByLabelText('Chercher parmi 40 oiseaux')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Accenteur mouchet, écouter' })).toBeVisible();
});

it('AC13: a tablet in landscape shows the list beside the detail', async () => {
  await renderApp();
  await resizeWindow(1180, 820);
  await openTile('Hear');

  await pressControl('About Blackbird');

  expect(screen.getByLabelText('Search 40 birds')).toBeVisible();
  expect(screen.getByRole(TAB_ROLE, { name: 'Info' })).toBeSelected();
  expect(screen.getByText('27 cm')).toBeVisible();
});
