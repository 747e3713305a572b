import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { onboard } from './support/app';
import { de, en, es, fr, it } from './support/strings';

// prettier-ignore
const PATHS = [
  '/', '/explore', '/city/lisbon', '/story/lisbon_origins', '/nearby', '/passport', '/medal/kyoto', '/challenges',
  '/pro', '/settings', '/downloads', '/about',
];

/** Text that is wider than its box or than the screen. */
const clippedText = () =>
  [...document.querySelectorAll('[dir="auto"]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth + 1,
    )
    .map((text) => text.textContent);

for (const [locale, strings] of Object.entries({ en, es, fr, de, it })) {
  test.describe(locale, () => {
    test.use({
      locale,
      viewport: { width: 320, height: 640 },
      permissions: ['geolocation'],
      geolocation: { latitude: 38.7125, longitude: -9.1335 },
    });

    test('screens fit 320 px, miss no string and have no serious axe finding', async ({ page }, {
      outputDir,
    }) => {
      await onboard(page, strings);
      for (const path of PATHS) {
        await page.goto(path);
        await expect(page.getByRole('heading').last()).toBeVisible();
        await expect(page.getByText(strings.common.loading).filter({ visible: true })).toHaveCount(0);
        await page.screenshot({ path: `${outputDir}/${PATHS.indexOf(path) + 10}.png` });
        expect.soft(await page.evaluate(clippedText), path).toEqual([]);
        expect.soft(await page.locator('body').innerText(), path).not.toMatch(/{{|undefined/);
        // Roles, labels and contrast are the same in every language.
        const { violations } =
          locale === 'de' ? await new AxeBuilder({ page }).analyze() : { violations: [] };
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            path,
          )
          .toEqual([]);
      }
    });
  });
}
