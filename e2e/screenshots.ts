import { SCENES } from './scenes';
import { test } from './support/fixtures';

const LAYOUT_DELAY_MS = 700;

const VARIANTS = [
  { language: 'en', fontScale: 1, colorScheme: 'light' },
  { language: 'fr', fontScale: 1, colorScheme: 'dark' },
  { language: 'de', fontScale: 1, colorScheme: 'dark' },
  { language: 'de', fontScale: 2, colorScheme: 'light' },
  { language: 'fr', fontScale: 2, colorScheme: 'dark' },
] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const variant of VARIANTS) {
  const variantName = `${variant.colorScheme}-${variant.language}-${variant.fontScale * 100}`;

  test.describe(variantName, () => {
    test.use(variant);
    for (const [sceneName, openScene] of SCENES) {
      test(sceneName, async ({ app, page, packServer }) => {
        await openScene(app, packServer);
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${viewport.width}x${viewport.height}-${variantName}/${sceneName}.png`,
          });
        }
      });
    }
  });
}
