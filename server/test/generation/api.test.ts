import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../src/core/log';
import { PACKAGE_ROOT } from '../../src/core/paths';
import { readSettings } from '../../src/core/settings';
import { startServer } from '../../src/server';
import { startStandInModel } from '../support/standInModel';

test(
  'a free user generates three towns, reads one in two languages and duels on it',
  { timeout: 120_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'generation-'));
    cpSync(join(PACKAGE_ROOT, 'content/cities/florence'), join(folder, 'cities/florence'), {
      recursive: true,
    });
    const standIn = await startStandInModel();
    const folders = {
      DATA_DIR: join(folder, 'data'),
      MODEL_DIR: join(folder, 'models'),
      CONTENT_DIR: folder,
    };
    const settings = readSettings({
      ...folders,
      PORT: '0',
      WRITER_URL: standIn.url,
      FETCH_MODELS: 'off',
      RENDER_AHEAD: 'off',
    });
    const server = await startServer(settings, createLog('error'));
    onTestFinished(async () => {
      await server.close();
      standIn.close();
      rmSync(folder, { recursive: true });
    });
    const headers = { 'content-type': 'application/json' };
    async function call(path, body?) {
      const response = await fetch(server.url + path, {
        headers,
        ...(body && { method: 'POST', body: JSON.stringify(body) }),
      });
      return { status: response.status, ...(await response.json()) };
    }
    const generate = (name) => call('/cities/generate', { name, lang: 'de' });
    const finished = (id, lang) =>
      vi.waitFor(
        async () => {
          const detail = await call(`/cities/${id}?lang=${lang}`);
          expect(detail).toMatchObject({ city: { status: 'ready', source: 'ai' }, writing: null });
          return detail.chapters.filter(({ body }) => body[lang]);
        },
        { timeout: 60_000 },
      );
    headers.authorization = `Bearer ${(await call('/auth/anonymous', { language: 'de' })).token}`;

    expect((await call('/places?q=hallsta&lang=de')).places).toContainEqual(
      expect.objectContaining({ name: 'Hallstatt', countryName: 'Österreich' }),
    );
    expect(await generate('xqzzyv')).toMatchObject({ status: 404, error: 'place_not_found' });
    expect(await generate('a'.repeat(10_000))).toMatchObject({ status: 400 });
    expect(await generate('Firenze')).toMatchObject({ status: 200, city: { id: 'florence' } });
    expect((await call('/me')).quota.left).toBe(3);

    const { status, city } = await generate('Hallstatt');
    expect(status).toBe(202);
    const rest = await Promise.all(['Telč', 'Kinsale', 'Sigtuna', 'Akaroa'].map(generate));
    expect(rest.map((reply) => reply.status).sort()).toEqual([202, 202, 402, 402]);
    expect(await call('/me')).toMatchObject({ quota: { left: 0 }, user: { aiGenerationsThisMonth: 3 } });

    expect(await finished(city.id, 'de')).toHaveLength(5);
    expect(await finished(city.id, 'it')).toHaveLength(5);
    expect(await finished(city.id, 'de')).toHaveLength(5);
    expect((await call('/duels', { cityId: city.id })).duel.questions).toHaveLength(5);
  },
);
