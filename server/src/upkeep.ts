import { LANGUAGES } from '@city-stories/contract';
import { snapshotIfDue } from './backup/snapshots';
import { onboardingChapters } from './catalogue/firstStory';
import { HOUR_MS, MINUTE_MS, shiftDate, utcDate } from './core/dates';
import type { Services } from './services';

/** What a newcomer and the day's listeners open first should play at once. */
async function renderAhead({ catalogue, daily, narration }: Services): Promise<void> {
  const today = utcDate();
  const chapters = [
    await daily.of(today),
    ...onboardingChapters(catalogue),
    await daily.of(shiftDate(today, 1)),
  ];
  for (const lang of LANGUAGES) for (const { id } of chapters) narration.renderAhead(id, lang);
}

export function scheduleUpkeep(services: Services): void {
  const { settings, chores, database, limits } = services;
  chores.every(5 * MINUTE_MS, 'tidy the database', async () => {
    await limits.sweep();
    await database.engine.tidy();
  });
  if (!settings.DATABASE_URL) {
    chores.every(5 * MINUTE_MS, 'save a snapshot', () => snapshotIfDue(database.db, settings.DATA_DIR));
  }
  if (settings.RENDER_AHEAD) {
    const chore = ['render ahead', () => renderAhead(services)] as const;
    chores.run(...chore);
    chores.every(HOUR_MS, ...chore);
  }
}
