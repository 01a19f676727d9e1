import { expect, type Page } from '@playwright/test';
import seedrandom from 'seedrandom';
import { sampleItems } from '@/quiz/random';
import { buildSampleProgress, SAMPLE_LIST } from './scenes/sampleState';
import { test } from './support/fixtures';

const ACTION_COUNT = 2000;
const ACTIONS_PER_LANGUAGE = 100;
const MAX_PLAYER_COUNT = 7;
const TEXTS = ['', 'a', 'meise', 'Amsel, Robin; Specht', 'Merle noir', '(((', '🐦'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
];
const CONTROL_SELECTOR = 'button:enabled, input, textarea, [role=radio], [role=checkbox], [role=tab]';

/** Taps a control of the top screen or dialog, or types into it. Returns the number of live players. */
function activateControl(page: Page, fraction: number, text: string): Promise<number> {
  return page.evaluate(
    async (options) => {
      const root = document.querySelector('[aria-modal]') ?? document;
      const controls = [...root.querySelectorAll<HTMLElement>(options.selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
      const control = controls[Math.floor(options.fraction * controls.length)];
      if (control?.matches('textarea, input:not([role=switch])')) {
        control.focus();
        document.execCommand('selectAll');
        document.execCommand('insertText', false, options.text);
      } else {
        control?.click();
      }
      await new Promise((resolve) => setTimeout(resolve, 30));
      return document.querySelectorAll('video').length;
    },
    { selector: CONTROL_SELECTOR, fraction, text },
  );
}

async function returnToHome(page: Page): Promise<void> {
  await expect(async () => {
    // The last button of a dialog confirms or closes it.
    const dialogButton = page.locator('[aria-modal] button').last();
    const backButton = page
      .getByRole('button', { name: /^(Back|Close|Zurück|Schließen|Retour|Fermer)$/ })
      .first();
    const button = (await dialogButton.isVisible()) ? dialogButton : backButton;
    if (await button.isVisible()) await button.dispatchEvent('click', {}, { timeout: 1000 });
    expect(await page.getByRole('heading', { name: 'Pirol', exact: true }).isVisible()).toBe(true);
    expect(await backButton.isVisible()).toBe(false);
  }).toPass({ intervals: [50], timeout: 60_000 });
}

test('2,000 seeded random actions end with no error and no orphaned sound', async ({ app, page }) => {
  test.setTimeout(20 * 60_000);
  const random = seedrandom('actions');
  await page.addInitScript(() => (window.open = () => null));
  await app.openHome({ progress: buildSampleProgress(), lists: [SAMPLE_LIST], quiz: { rounds: 5 } });

  for (let index = 1; index <= ACTION_COUNT; index++) {
    const [viewport] = sampleItems(VIEWPORTS, 1, random);
    if (viewport && random() < 0.03) await page.setViewportSize(viewport);
    const playerCount = await activateControl(page, random(), sampleItems(TEXTS, 1, random).join());
    expect(playerCount).toBeLessThanOrEqual(MAX_PLAYER_COUNT);

    if (index % ACTIONS_PER_LANGUAGE === 0) {
      await returnToHome(page);
      await expect(page.locator('video')).toHaveCount(0);
      await app.getTile('(Settings|Einstellungen|Réglages)').dispatchEvent('click');
      await app
        .getControl(sampleItems(['Deutsch', 'English', 'Français'], 1, random).join(), 'radio')
        .dispatchEvent('click');
      await returnToHome(page);
    }
  }

  expect(app.consoleProblems).toEqual([]);
  expect(await page.evaluate(() => localStorage.getItem('pirol.errorLog.v1'))).toBeNull();
});
