import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Api } from '../http/api';
import { OPERATOR, operatorOnly } from '../http/operator';
import type { Services } from '../services';
import { writeDump } from './dump';

export function backupRoutes(api: Api, services: Services): void {
  const { database, settings } = services;
  api.post(
    '/editor/backup',
    { onRequest: operatorOnly(services), schema: { summary: 'Download a backup', security: OPERATOR } },
    async (_request, reply) => {
      // Through a file, so that a slow download does not hold the database.
      const file = join(settings.DATA_DIR, `backup-${randomUUID()}.gz`);
      await writeDump(database.db, file);
      const body = createReadStream(file).once('close', () => void rm(file, { force: true }));
      return reply.type('application/gzip').send(body);
    },
  );
}
