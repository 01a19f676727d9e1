import { screen } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import { openBirdDetail, openTile, pressControl, runAccessibilityAction, TAB_ROLE } from '../app/userActions';

it('applies the call volume', async () => {
  const device = await renderApp();
  await openTile('Settings');

  await runAccessibilityAction('adjustable', 'Call volume', 'decrement');
  await pressControl('Back');
  await openTile('Gallery');

  expect(device.playingPlayers).toMatchObject([{ volume: 0.9 }]);
});

it('credits the files of each bird', async () => {
  await renderApp();
  await openTile('Settings');

  await pressControl('Credits and licences');

  expect(screen.getByRole('heading', { name: 'Blackbird' })).toBeVisible();
  expect(screen.getAllByText(/^Song · (Synthesised voice: Pirol|Recording: .+ · trimmed)/)).not.toHaveLength(
    0,
  );
});

it('says what the Wiki tab contacts', async () => {
  await renderApp();
  await openTile('Settings');

  await pressControl('Privacy');

  expect(screen.getByText(/wikipedia\.org/)).toBeVisible();
});

it('leads from the crash screen to the logged error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const ArticleView = () => {
    throw new Error('Injected render failure');
  };
  await renderApp({ services: { ArticleView } });
  await openBirdDetail('Blackbird');
  await pressControl('Wiki', TAB_ROLE);
  consoleError.mockRestore();

  await pressControl('Back to Home');
  await openTile('Settings');
  await pressControl('Error log');

  expect(screen.getByText('Render failed: Error: Injected render failure')).toBeVisible();
});
