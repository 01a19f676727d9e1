import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('dragging the gallery to the left shows the next bird', async ({ app, page }) => {
  await app.openHome();
  await app.openTile('Gallery');
  await app.getControl('Black Redstart, 1 of 40', 'img').hover({ position: { x: 340, y: 300 } });

  await page.mouse.down();
  await page.mouse.move(60, 300, { steps: 8 });
  await page.mouse.up();

  await expect(app.getControl('Blackbird, 2 of 40', 'img')).toBeVisible();
});

test('the spectrogram scrolls with its playhead', async ({ app }) => {
  await app.openHome();
  await app.openTile('Hear');
  await app.pressControl('About Blackbird');
  const spectrogram = app.getControl(/^Spectrogram/);

  await spectrogram.click({ position: { x: 220, y: 50 } });

  await expect.poll(async () => (await spectrogram.boundingBox())?.x).toBeLessThan(-100);
});
