import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../app/renderApp';
import { openTile, pressControl, runAccessibilityAction } from '../app/userActions';

const listStepperValues = () =>
  screen.getAllByRole('adjustable').map((stepper) => stepper.props['aria-valuenow']);

it('defaults to one bird, four choices and ten rounds', async () => {
  await renderApp();

  await openTile('Quiz');

  expect(listStepperValues()).toEqual([1, 4, 10]);
});

it('remembers a preset across a restart', async () => {
  const device = await renderApp();
  await openTile('Quiz');
  await pressControl(/^Hedgerow/, 'radio');

  await restartApp(device);
  await openTile('Quiz');

  expect(listStepperValues()).toEqual([4, 9, 10]);
});

it('announces a raised choices value', async () => {
  const device = await renderApp({ quiz: { simultaneous: 4 } });
  await openTile('Quiz');

  await runAccessibilityAction('adjustable', 'Birds singing at once', 'increment');

  expect(device.announcements).toEqual(['Answers to choose from: 5']);
});

it('hints that every answer is right when choices equal birds', async () => {
  await renderApp({ quiz: { simultaneous: 4 } });

  await openTile('Quiz');

  expect(screen.getByText(/every answer will be right/)).toBeVisible();
});

describe('an unavailable bird in the saved pool', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({
      quiz: { pool: ['turdus-merula', 'upupa-epops', 'parus-major', 'pica-pica', 'apus-apus'] },
    });
    await openTile('Quiz');
    await pressControl('More: Rounds');
    await pressControl('Start');
  });

  it('is left out of the quiz', () => {
    expect(device.storedProgress.session.poolBirdIds).not.toContain('upupa-epops');
  });

  it('stays in the settings', () => {
    expect(device.keyValueStore.values.get('pirol.settings.v1')).toContain('upupa-epops');
  });
});

it('keeps the custom pool while all birds are selected', async () => {
  await renderApp({ quiz: { pool: ['pica-pica'], customPool: ['pica-pica'] } });
  await openTile('Quiz');

  await pressControl('All 40', 'radio');
  await pressControl('Choose…', 'radio');

  expect(screen.getByRole('button', { name: 'Done · 1 bird' })).toBeVisible();
});

it('plays calls with the call filter', async () => {
  const device = await renderApp({ quiz: { simultaneous: 3 } });
  await openTile('Quiz');

  await pressControl('Calls', 'radio');
  await pressControl('Start');

  expect(device.playingRecordings.map((recording) => recording.type)).toEqual(['call', 'call', 'call']);
});
