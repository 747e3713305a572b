import type { AddressInfo } from 'node:net';
import { OperatorError } from './core/errors';
import type { Log } from './core/log';
import { originOf, type Settings } from './core/settings';
import type { Api } from './http/api';
import { buildApp } from './http/app';
import { openServices, type Services } from './services';
import { scheduleUpkeep } from './upkeep';

/** How long a slow download may hold up a shutdown. */
const DRAIN_MS = 5000;

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

async function drain(app: Api): Promise<void> {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearTimeout(cutOff);
}

export async function startServer(settings: Settings, log: Log): Promise<RunningServer> {
  const closers: (() => Promise<unknown>)[] = [];
  const close = async () => {
    for (const closeOne of closers.splice(0).reverse()) {
      await closeOne().catch((err: unknown) => log.error({ err }, 'Could not shut down cleanly'));
    }
  };

  try {
    const services = await openServices(settings, log, (closer) => closers.push(closer));
    const app = await buildApp(services);
    closers.push(() => drain(app));
    await app.ready();
    await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error: Error) => {
      throw new OperatorError(`Cannot listen there; choose another PORT or HOST. ${error.message}`);
    });
    scheduleUpkeep(services);
    services.generation.start();
    const { port } = app.server.address() as AddressInfo;
    return { url: originOf({ ...settings, PORT: port }), services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
