import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, type Role } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TEST_CATALOG, type TestDevice } from './TestDevice';

/** Long enough for players to load, and for the next tap not to be a double tap. */
const TAP_INTERVAL_MS = 400;

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(
  name: string | RegExp,
  role: Role = 'button',
  waitMs = TAP_INTERVAL_MS,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(waitMs);
}

export async function openTile(title: string): Promise<void> {
  await pressControl(new RegExp(`^${title}, `));
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(TAP_INTERVAL_MS);
}

export async function runAccessibilityAction(
  role: Role | 'adjustable',
  name: string | RegExp,
  actionName: string,
): Promise<void> {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(TAP_INTERVAL_MS);
}

export async function swipeGallery(translationX: number): Promise<void> {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('galleryPan'),
      states.map((state) => ({ state, translationX, velocityX: 0 })),
    ),
  );
  await advanceTime(0);
  await advanceTime(TAP_INTERVAL_MS);
}

export async function openBirdDetail(name: string): Promise<void> {
  await openTile('Hear');
  await typeText(/^Search/, name);
  await pressControl(`About ${name}`);
}

export async function startQuiz(): Promise<void> {
  await openTile('Quiz');
  await pressControl('Start');
}

export function getBirdName(birdId: string): string {
  return TEST_CATALOG.birds.find((bird) => bird.id === birdId)?.names.en ?? birdId;
}

/** Returns the English names of the current round's singing birds and of its other answers. */
export function getAnswerNames({ storedRound }: TestDevice): { targets: string[]; distractors: string[] } {
  const { targetBirdIds, choiceBirdIds } = storedRound;
  return {
    targets: targetBirdIds.map(getBirdName),
    distractors: choiceBirdIds.filter((birdId) => !targetBirdIds.includes(birdId)).map(getBirdName),
  };
}

export async function checkAnswers(names: string[]): Promise<void> {
  for (const name of names) await pressControl(name);
  await pressControl('Check');
}

/** Answers `roundCount` rounds by ear, and returns the ids of the birds that sang. */
export async function playCorrectRounds(device: TestDevice, roundCount: number): Promise<string[]> {
  const heardBirdIds: string[] = [];
  for (let index = 0; index < roundCount; index++) {
    heardBirdIds.push(...device.playingBirdIds);
    await checkAnswers(device.playingBirdIds.map(getBirdName));
    await pressControl(/^(Next|See result)$/);
  }
  return heardBirdIds;
}
