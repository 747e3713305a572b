import { expect } from '@playwright/test';
import { en } from './strings';

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).last();
export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Goes through onboarding, and ends in the Reader. */
export async function onboard(page, strings = en) {
  // The player's audio elements are never in the document, so they are noted as they play.
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      Object.assign(window, { sound: this });
      return play.call(this);
    };
  });
  await page.goto('/');
  await page.getByRole('checkbox', { name: strings.interests.food }).click();
  await page.getByRole('checkbox', { name: strings.interests.legends }).click();
  const account = page.waitForResponse((reply) => reply.url().endsWith('/me'));
  await button(page, strings.welcome.begin).click();
  await expect(page.getByTestId('story-title')).toBeVisible();
  await account;
}

export const sound = (page) =>
  page.evaluate(() => {
    const { currentTime = 0, src = '', playbackRate = 0, paused = true } = window.sound ?? {};
    return { currentTime, src, playbackRate, paused };
  });

export const clockPasses = (page, seconds) =>
  expect.poll(async () => (await sound(page)).currentTime, { timeout: 120_000 }).toBeGreaterThan(seconds);

/** Calls the API as the user of this page. */
export async function asUser(page, path, data?) {
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('session.v1')));
  const headers = { Authorization: `Bearer ${token}` };
  return (await page.request.fetch(path, { method: data ? 'POST' : 'GET', headers, data })).json();
}

export async function buyLifetime(page) {
  await page.goto('/pro');
  await page.getByRole('radio', { name: en.pro.lifetime }).click();
  await button(page, en.pro.get).click();
  return page.getByTestId('restore-code').innerText();
}
