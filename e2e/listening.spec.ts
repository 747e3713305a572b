import { expect, test } from '@playwright/test';
import { de } from './support/strings';
import { asUser, button, buyLifetime, clockPasses, onboard, shown, sound } from './support/app';

test('check 1: food and legends open a matching story, and a voice reads it', async ({ page }) => {
  await onboard(page);
  await expect(page.getByTestId('story-kind')).toHaveText(/^(Food|Legends)$/);
  await button(page, 'Play').click();
  await clockPasses(page, 1);

  await page.getByTestId('sentence').nth(4).click();
  await clockPasses(page, 10);
  await expect(page.getByTestId('spoken-sentence')).toBeVisible();
  await button(page, /^Speed/).click();
  await page.getByRole('radio', { name: '1.5×' }).click();
  await expect.poll(async () => (await sound(page)).playbackRate).toBe(1.5);

  await page.goto('/');
  await expect(shown(page, 'continue-listening')).toHaveCount(1);
  await expect(shown(page, 'mini-player').getByRole('button', { name: 'Play', exact: true })).toBeVisible();
});

test('check 8: a downloaded city plays, seeks and syncs after a reload with no network', async ({
  page,
  context,
}) => {
  test.slow();
  await onboard(page);
  await buyLifetime(page);
  await page.goto('/city/lisbon');
  await button(page, /^Download · about/).click();
  await expect(page.getByTestId('download-done')).toBeVisible({ timeout: 540_000 });
  await page.evaluate(() => navigator.serviceWorker.ready);

  await context.setOffline(true);
  // Without the cache of opened cities, the text can only come from the download.
  await page.evaluate(() => localStorage.removeItem('persist:saved'));
  await page.reload();
  await page.getByTestId('chapter-lisbon_food').click();
  await button(page, 'Play').click();
  await clockPasses(page, 1);
  expect((await sound(page)).src).toMatch(/^blob:/);
  await button(page, 'Forward 15 seconds').click();
  await clockPasses(page, 16);
  await expect(page.getByTestId('spoken-sentence')).toBeVisible();
  await button(page, 'Pause').click();
  await button(page, 'Mark as read').click();

  await context.setOffline(false);
  await expect.poll(async () => (await asUser(page, '/me')).user.xp, { timeout: 60_000 }).toBe(10);
});

test('a chapter heard to its end pays 10 XP and leads on to the next', async ({ page }) => {
  await onboard(page);
  await page.goto('/story/lisbon_origins');
  await button(page, /^Speed/).click();
  await page.getByRole('radio', { name: '2×', exact: true }).click();
  await button(page, 'Close').click();
  await button(page, 'Play').click();
  await expect(shown(page, 'story-kind')).toHaveText('Food', { timeout: 120_000 });
  await expect.poll(async () => (await sound(page)).playbackRate).toBe(2);
  await expect.poll(async () => (await asUser(page, '/me')).user.xp).toBe(10);
});

test('check 9: a premium voice opens the Paywall for a free user', async ({ page }) => {
  await onboard(page);
  await button(page, 'Voice').click();
  await page.getByRole('radio', { name: /· Pro/ }).first().click();
  await expect(page.getByText('7-day free trial')).toBeVisible();
});

test('check 11: a lifetime purchase is restored on a new device', async ({ page, browser }) => {
  await onboard(page);
  const code = await buyLifetime(page);
  const other = await browser.newPage();
  await onboard(other);
  await other.goto('/pro');
  await button(other, 'Restore purchases').click();
  await other.getByLabel('Restore code').fill(code.toLowerCase());
  await button(other, 'Restore').click();
  await expect(other.getByText('You have Pro')).toBeVisible();
  await other.close();
});

test('with the backend down, saved stories open and the account is kept', async ({ page, context }) => {
  await onboard(page);
  const title = await page.getByTestId('story-title').innerText();
  const session = await page.evaluate(() => localStorage.getItem('session.v1'));
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId('story-title')).toHaveText(title);
  expect(await page.evaluate(() => localStorage.getItem('session.v1'))).toBe(session);
});

test('the first screen takes at most 1.3 MB', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Open my first story')).toBeVisible();
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, one) => sum + (one.transferSize ?? 0), 0),
  );
  console.log(`${bytes} bytes before the first screen`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(1_300_000);
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('check 10: the text and the narration are German', async ({ page }) => {
    await onboard(page, de);
    await page.goto('/explore');
    await page.getByPlaceholder(de.explore.search).fill('lisboa');
    await expect(shown(page, 'city-rome')).toHaveCount(0);
    await shown(page, 'city-lisbon').click();
    await expect(page.getByTestId('city-name')).toHaveText('Lissabon');
    await page.getByTestId('chapter-lisbon_origins').click();
    await button(page, de.player.play).click();
    await clockPasses(page, 1);
    const [chapter] = (await asUser(page, '/cities/lisbon?lang=de')).chapters;
    await expect(page.getByTestId('story-title')).toHaveText(chapter.title.de);
    expect((await sound(page)).src).toContain(chapter.audio.de.standard);
  });
});
