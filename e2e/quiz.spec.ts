import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const SIX_BIRDS = { quiz: { simultaneous: 6, choices: 12 } };

test('six media elements advance together at volume/√6', async ({ app, page }) => {
  await app.startQuiz({ ...SIX_BIRDS, settings: { volume: 0.8 } });
  await expect.poll(() => app.readPlayingMedia()).toHaveLength(6);
  const startMedia = await app.readPlayingMedia();

  await page.waitForFunction(
    (startTimes) =>
      [...document.querySelectorAll('video')].every(
        (element, index) => element.currentTime > (startTimes[index] ?? Infinity) + 0.5,
      ),
    startMedia.map((media) => media.currentTime),
  );

  expect((await app.readPlayingMedia()).map((media) => media.volume)).toEqual(
    Array(6).fill(0.8 / Math.sqrt(6)),
  );
});

test('twelve answers and Check fit a 360×740 phone with 48 dp of system bars', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 - 48 });

  await app.startQuiz(SIX_BIRDS);

  await expect(page.locator('button[aria-pressed]').nth(11)).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Check')).toBeInViewport({ ratio: 1 });
});

test('rotation keeps the selection and the playback', async ({ app, page }) => {
  await app.startQuiz({ quiz: { simultaneous: 2 } });
  await app.selectAnswers();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('button', { pressed: true })).toHaveCount(2);
  await expect.poll(() => app.readPlayingMedia()).toHaveLength(2);
});

test('Play follows the round heading in focus order', async ({ app, page }) => {
  await app.startQuiz({ query: { screenReader: 'on' } });
  await expect(app.getControl('Round 1 of 10', 'heading')).toBeFocused();

  await page.keyboard.press('Tab');

  await expect(app.getControl('Play')).toBeFocused();
});
