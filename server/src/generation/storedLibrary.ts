import { isEntitled } from '@city-stories/contract';
import { eq, sql, type Column } from 'drizzle-orm';
import { entitlementOf } from '../billing/entitlement';
import type { Catalogue } from '../catalogue/catalogue';
import { listGeneratedChapters } from '../catalogue/repository';
import type { Database } from '../db/database';
import {
  favourites,
  generatedChapters as chapters,
  generatedCities as cities,
  purchases,
  users,
} from '../db/schema';
import type { CitySeed } from '../seeds/format';
import type { Library } from './library';

const merged = (column: Column, more: object) => sql`${column} || ${JSON.stringify(more)}::text::jsonb`;

export function storedLibrary(database: Database, catalogue: Catalogue, curated: CitySeed[]): Library {
  const { db } = database;
  return {
    curated,
    findCity: async (cityId) => (await catalogue.fetch(cityId)).city,
    chaptersOf: (cityId) => listGeneratedChapters(db, cityId),

    async proFavourites() {
      const rows = await db
        .select({ cityId: favourites.cityId, lang: users.language, bought: purchases })
        .from(favourites)
        .innerJoin(users, eq(users.id, favourites.userId))
        .innerJoin(purchases, eq(purchases.restoreCodeHash, users.purchase));
      return rows.filter(({ bought }) => isEntitled(entitlementOf(bought), Date.now()));
    },

    change: (cityId, work) =>
      database.transaction(async (tx, announce) => {
        await work(tx);
        await announce('city', cityId);
      }),

    async saveCity(tx, { id, name, tagline, countryCode, lat, lon, scene, status }, geonamesId, createdBy) {
      const row = { id, name, tagline, countryCode, lat, lon, scene, status, geonamesId, createdBy };
      await tx.insert(cities).values(row).onConflictDoUpdate({ target: cities.id, set: row });
    },

    async setStatus(tx, cityId, status) {
      await tx.update(cities).set({ status }).where(eq(cities.id, cityId));
    },

    async setWriting(tx, cityId, lang, progress) {
      const writing = progress
        ? merged(cities.writing, { [lang]: progress })
        : sql`${cities.writing} - ${lang}::text`;
      await tx.update(cities).set({ writing }).where(eq(cities.id, cityId));
    },

    async saveChapter(tx, { lang, ...chapter }) {
      const [title, body] = [{ [lang]: chapter.title }, { [lang]: chapter.body }];
      await tx
        .insert(chapters)
        .values({ ...chapter, title, body })
        .onConflictDoUpdate({
          target: chapters.id,
          set: { title: merged(chapters.title, title), body: merged(chapters.body, body) },
        });
    },

    async saveQuiz(tx, cityId, lang, questions) {
      const quiz = questions.map(({ ask, options, correctIndex }) => ({
        prompt: { [lang]: ask },
        options: options.map((option) => ({ [lang]: option })),
        correctIndex,
      }));
      await tx.update(cities).set({ quiz }).where(eq(cities.id, cityId));
    },
  };
}
