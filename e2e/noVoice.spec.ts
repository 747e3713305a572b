import { expect, test } from '@playwright/test';
import { startTestServer } from '../server/test/support/server';
import { button } from './support/app';

test('with no voice model a story can be read, and the player says why it cannot play', async ({ page }) => {
  const server = await startTestServer();
  try {
    await page.goto(`${server.url}/story/lisbon_origins`);
    await expect(page.getByTestId('paragraph').first()).toContainText('1755');
    await button(page, 'Play').click();
    await expect(button(page, 'Try again')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('no voice installed');
  } finally {
    await server.stop();
  }
});
