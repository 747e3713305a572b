import swagger from '@fastify/swagger';
import { sql } from 'drizzle-orm';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';
import { accountRoutes } from '../accounts/routes';
import { backupRoutes } from '../backup/routes';
import { billingRoutes } from '../billing/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { Refusal } from '../core/errors';
import { dailyRoutes } from '../daily/routes';
import { duelRoutes } from '../duels/routes';
import { generationRoutes } from '../generation/routes';
import { progressRoutes } from '../progress/routes';
import { reviewRoutes } from '../review/routes';
import type { Services } from '../services';
import { appLinkRoutes } from '../web/appLinks';
import { webApp } from '../web/webApp';
import { answers, type Api } from './api';
import { MAX_BODY_BYTES, sendError } from './errorReplies';

const FEATURES = [
  accountRoutes,
  backupRoutes,
  billingRoutes,
  catalogueRoutes,
  dailyRoutes,
  duelRoutes,
  generationRoutes,
  progressRoutes,
  reviewRoutes,
];

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_PATH_PART_LENGTH = 512;

function serviceRoutes(api: Api, { database }: Services): void {
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  api.get(
    '/health',
    {
      schema: {
        summary: 'Check the server and its database',
        response: answers(z.object({ version: z.string() })),
      },
    },
    async () => {
      await database.db.execute(sql`select`);
      return { version };
    },
  );
}

/** Many clients name JSON on every call, also on a DELETE with no body. */
function acceptOnlyJson(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
}

export async function buildApp(services: Services): Promise<Api> {
  const { settings, log, narration } = services;
  const api = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    // Only a route that asks for its own level gets a logger of its own.
    childLoggerFactory: (logger, _bindings, options) => (options.level ? logger.child({}, options) : logger),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH, ignoreTrailingSlash: true },
    frameworkErrors: sendError,
    // Requests that arrive on an open connection while it drains are still answered.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  api.decorateRequest('caller');
  acceptOnlyJson(api);

  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'City Stories', version },
      components: { securitySchemes: { bearer, operator: { ...bearer, description: 'EDITOR_SECRET' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const addRoutes of [serviceRoutes, ...FEATURES]) addRoutes(api, services);
  appLinkRoutes(api, settings);
  await api.register(narration.routes);
  await api.register(webApp, { webDir: settings.WEB_DIR });
  return api;
}
