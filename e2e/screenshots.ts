import { SCENES } from './scenes';
import { test } from './support/fixtures';

const ANIMATION_MS = 900;

/** Each size appears in both themes, in each language and at 200% font size. */
const VARIANTS = [
  { colorScheme: 'light', language: 'en', fontScale: 1 },
  { colorScheme: 'dark', language: 'fr', fontScale: 1 },
  { colorScheme: 'light', language: 'de', fontScale: 2 },
] as const;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
] as const;
const CONFIGURATIONS = [
  ...VIEWPORTS.flatMap((viewport) => VARIANTS.map((variant) => ({ viewport, ...variant }))),
  // The smallest screen also gets the other two combinations of long names and font size.
  { viewport: VIEWPORTS[0], colorScheme: 'dark', language: 'de', fontScale: 1 },
  { viewport: VIEWPORTS[0], colorScheme: 'dark', language: 'fr', fontScale: 2 },
] as const;

for (const configuration of CONFIGURATIONS) {
  const { viewport, colorScheme, language, fontScale } = configuration;
  const directoryName = `${viewport.width}x${viewport.height}-${colorScheme}-${language}-${fontScale * 100}`;

  test.describe(directoryName, () => {
    test.use(configuration);
    for (const [name, openScene] of SCENES) {
      test(name, async ({ app, page, packServer }) => {
        await openScene(app, packServer);
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
      });
    }
  });
}
