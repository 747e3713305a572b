import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { generatedChapters, generatedCities } from '../db/schema';

/** One generated city, or with no id all of them. */
export const listGeneratedCities = (db: Db, cityId?: string) =>
  db
    .select()
    .from(generatedCities)
    .where(cityId ? eq(generatedCities.id, cityId) : undefined);

export const listGeneratedChapters = (db: Db, cityId: string) =>
  db.select().from(generatedChapters).where(eq(generatedChapters.cityId, cityId));
