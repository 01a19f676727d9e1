import { expect } from '@playwright/test';
import { installPro } from './scenes/settingsScenes';
import { test } from './support/fixtures';

test('downloaded Pro birds sing in a quiz after a reload without the pack server', async ({
  app,
  page,
  packServer,
}) => {
  await installPro(app);
  await packServer.close();
  await page.reload();
  await expect(page.getByText('Pro · 160 birds')).toBeVisible();

  await app.openTile('Quiz');
  await app.pressControl('Choose…', 'radio');
  for (const name of ['Avocet', 'Barn Owl', 'Bee-eater', 'Bittern'])
    await app.getControl(name, 'checkbox').click();
  await app.pressControl('Done · 4 birds');
  await app.pressControl('Start');

  await expect.poll(() => app.readPlayingMedia()).toMatchObject([{ src: expect.stringMatching(/^blob:/) }]);
  await app.playRounds(Array<number>(10).fill(0));
  await expect(page.getByText('10 of 10 points')).toBeVisible();
});
