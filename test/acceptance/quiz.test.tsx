import { screen } from '@testing-library/react-native';
import { renderApp } from '../app/renderApp';
import {
  checkAnswers,
  getAnswerNames,
  getBirdName,
  openTile,
  playCorrectRounds,
  pressControl,
  startQuiz,
} from '../app/userActions';

const FOUR_BIRD_POOL = ['turdus-merula', 'erithacus-rubecula', 'parus-major', 'pica-pica'];

it('AC5: six simultaneous birds raise four choices to six', async () => {
  await renderApp();
  await openTile('Quiz');

  for (let count = 1; count < 6; count++) await pressControl('More: Birds singing at once');

  expect(screen.getByRole('adjustable', { name: 'Answers to choose from' })).toHaveAccessibilityValue({
    now: 6,
  });
  expect(screen.getByRole('button', { name: 'Fewer: Answers to choose from' })).toBeDisabled();
});

it('AC6: a pool of three birds disables Start and asks for four', async () => {
  await renderApp();
  await openTile('Quiz');

  await pressControl('Choose…', 'radio');
  for (const name of ['Blackbird', 'Blackcap', 'Blue Tit']) await pressControl(name, 'checkbox');
  await pressControl('Done · 3 birds');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Select at least 4 birds.')).toBeVisible();
});

it('AC7: one correct and one wrong answer score 0 and are marked green, red and outlined', async () => {
  const device = await renderApp({ quiz: { simultaneous: 2 } });
  await startQuiz();
  const { targets, distractors } = getAnswerNames(device);

  await checkAnswers([targets[0], distractors[0]]);

  expect(screen.getByText('0 points')).toBeVisible();
  expect(screen.getByRole('button', { name: `${targets[0]}, Correct` })).toHaveStyle({
    backgroundColor: '#1a6b1a',
  });
  expect(screen.getByRole('button', { name: `${distractors[0]}, Wrong` })).toHaveStyle({
    backgroundColor: '#990000',
  });
  expect(screen.getByRole('button', { name: `${targets[1]}, Missed` })).toHaveStyle({
    borderStyle: 'dashed',
  });
});

it('AC8: Statistics counts each appearance in a quiz of ten rounds', async () => {
  const device = await renderApp({ quiz: { pool: FOUR_BIRD_POOL } });
  await startQuiz();

  const heardBirdIds = await playCorrectRounds(device, 10);
  await pressControl('Statistics');

  expect(heardBirdIds).toHaveLength(10);
  for (const birdId of new Set(heardBirdIds)) {
    const count = heardBirdIds.filter((id) => id === birdId).length;
    expect(
      screen.getByRole('button', {
        name: `${getBirdName(birdId)}, 100%, ${count} of ${count} identified · today`,
      }),
    ).toBeVisible();
  }
});

it('AC9: leaving after two checked rounds abandons the session and keeps those two', async () => {
  const device = await renderApp();
  await startQuiz();
  await playCorrectRounds(device, 2);

  await pressControl('Close');
  await pressControl('Leave');
  await openTile('Statistics');

  expect(device.storedProgress.session.state).toBe('abandoned');
  expect(screen.getAllByText(/identified/)).toHaveLength(2);
  expect(screen.getAllByText('1 of 1 identified · today')).toHaveLength(2);
});

it('AC10: a confirmed reset shows the empty state', async () => {
  const device = await renderApp({ quiz: { rounds: 5 } });
  await startQuiz();
  await playCorrectRounds(device, 5);
  await pressControl('Statistics');

  await pressControl('Reset statistics');
  await pressControl('Reset');

  expect(
    screen.getByText('No quiz played yet – start a quiz to see how well you know each voice.'),
  ).toBeVisible();
});

it('AC12: an activated answer exposes its name and the selected state', async () => {
  const device = await renderApp();
  device.isScreenReaderEnabled.setState(true);
  await startQuiz();
  const [name] = getAnswerNames(device).targets;

  await pressControl(name);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(name);
});

it('AC12: Check speaks the feedback once and leaves it on screen', async () => {
  const device = await renderApp({ quiz: { simultaneous: 2 } });
  device.isScreenReaderEnabled.setState(true);
  await startQuiz();
  const { targets, distractors } = getAnswerNames(device);

  await checkAnswers([targets[0], distractors[0]]);

  const expectedFeedback = `Correct: ${targets[0]}. Missed: ${targets[1]}.`;
  expect(device.announcements).toEqual([expectedFeedback]);
  expect(screen.getByText(expectedFeedback)).toBeVisible();
});
