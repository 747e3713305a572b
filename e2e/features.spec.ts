import { expect, test } from '@playwright/test';
import { dateIn, eventOf } from '../server/test/support/client';
import { asUser, button, onboard, shown } from './support/app';

async function generate(page, typed, choice) {
  await page.goto('/explore');
  await page.getByPlaceholder('Search a city or country').fill(typed);
  await page.getByRole('button', { name: choice }).first().click();
}

test('check 2 and check 3: nonsense costs nothing, three towns succeed, and a fourth opens the Paywall', async ({
  page,
}) => {
  await onboard(page);
  await generate(page, 'Xqzzyblorp', /Look for/);
  await expect(page.getByText('We couldn’t find that place.')).toBeVisible();
  await expect(page.getByTestId('quota')).toContainText('3 of 3');
  for (const town of ['Quedlinburg', 'Tavira', 'Gubbio']) {
    await generate(page, town, new RegExp(`^${town}`));
    await expect(page.getByTestId('city-name')).toHaveText(town);
  }
  await generate(page, 'Ludlow', /^Ludlow/);
  await expect(page.getByText('7-day free trial')).toBeVisible();
});

test('check 4: a teaser at 300 m becomes the story at 100 m, and no coordinate is kept', async ({
  page,
  context,
}) => {
  const southOfTower = (metres) => ({
    latitude: 38.69139 - metres / 111_195,
    longitude: -9.21583,
    accuracy: 10,
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(southOfTower(300));
  await onboard(page);
  const query = page.waitForRequest('**/landmarks/nearby');
  await page.goto('/nearby');
  await expect(page.getByText('300 m', { exact: true })).toBeVisible();
  await expect(page.getByTestId('here')).toHaveCount(0);
  expect((await query).postDataJSON()).toEqual({ lat: 38.69, lon: -9.22, lang: 'en' });
  expect((await query).headers().authorization).toBeUndefined();

  await context.setGeolocation(southOfTower(100));
  await expect(page.getByTestId('here')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('xp')).toHaveText('20');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /38\.6904|38\.6886|38\.69[,\\]/,
  );
});

test('check 5: a refused location gets an explanation and ways on', async ({ page, context }) => {
  await context.grantPermissions([]);
  await onboard(page);
  await page.goto('/nearby');
  await expect(page.getByText('Nearby needs your location')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect(button(page, 'Search for a city')).toBeVisible();
});

for (const [daysBack, streak] of [
  [[4, 3, 2, 1], '5'],
  [[5, 4, 3, 2], '1'],
]) {
  test(`check 6: after a streak of 4 that ended ${daysBack[3]} day(s) ago, today's story makes ${streak}`, async ({
    page,
  }) => {
    await onboard(page);
    for (const localDate of daysBack.map((days) => dateIn(-days))) {
      const { chapter } = await asUser(page, `/daily?date=${localDate}`);
      await asUser(page, '/progress', eventOf(chapter.id, { localDate }));
    }
    await page.goto('/');
    await page.getByTestId('daily-story').click();
    await button(page, 'Mark as read').click();
    await button(page, 'Back').click();
    await expect(page.getByTestId('streakCount')).toHaveText(streak);
  });
}

async function answerAll(page) {
  await button(page, 'Show the first question').click();
  for (let number = 1; number <= 5; number++) {
    await expect(page.getByText(`Question ${number} of 5`)).toBeVisible();
    await page.getByTestId('option').first().click();
  }
  await expect(page.getByTestId('my-score')).toBeVisible();
}

test('check 7: a duel between two browsers', async ({ page, browser }) => {
  await onboard(page);
  await button(page, 'Start a duel').click();
  await answerAll(page);
  const friend = await browser.newPage();
  await friend.goto(`/duel/${await page.getByTestId('duel-code').innerText()}`);
  await button(friend, 'Play in the browser').click();
  await answerAll(friend);
  await expect(friend.getByTestId('rival-score')).toContainText('/5');
  await friend.close();
  await page.goto('/challenges');
  await expect(page.getByText('Completed')).toBeVisible();
});

for (const deviceScaleFactor of [2, 2.75, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('check 12: sharing a stamp hands over a 1080×1920 image', async ({ page }) => {
      // Desktop Chromium has no share sheet, so this stands in for it and measures what it is given.
      await page.addInitScript(() => {
        navigator.canShare = () => true;
        navigator.share = async ({ files }) => {
          const { width, height } = await createImageBitmap(files[0]);
          Object.assign(window, { shared: [width, height] });
        };
      });
      await onboard(page);
      for (const kind of ['origins', 'food']) await asUser(page, '/progress', eventOf(`kyoto_${kind}`));
      await page.goto('/passport');
      await button(page, 'Medal of Kyoto').click();
      await button(page, 'Share').click();
      await expect.poll(() => page.evaluate(() => window.shared)).toEqual([1080, 1920]);
    });
  });
}

test('deleting data signs out and stops the old token', async ({ page }) => {
  await onboard(page);
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('session.v1')));
  await page.goto('/settings');
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Open my first story')).toBeVisible();
  await expect(shown(page, 'mini-player')).toHaveCount(0);
  expect((await page.request.get('/me', { headers: { Authorization: `Bearer ${token}` } })).status()).toBe(
    401,
  );
});
