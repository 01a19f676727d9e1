import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCENES } from './scenes';
import { test } from './support/fixtures';

for (const [name, openScene] of SCENES) {
  test(`${name} has no accessibility violation or console problem in either theme`, async ({
    app,
    page,
    packServer,
  }) => {
    await openScene(app, packServer);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
    }
    // React logs the error that the crash scene throws on purpose.
    expect(app.consoleProblems.filter((problem) => !problem.includes('articleFault=crash'))).toEqual([]);
  });
}
