import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { OperatorError } from './errors';
import { PACKAGE_ROOT } from './paths';

const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));
const onOff = z.stringbool('must be on or off').default(true);
const whole = (least: number, most: number) =>
  z.coerce
    .number({ error: `must be a whole number from ${least} to ${most}` })
    .int()
    .min(least)
    .max(most);
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const isNetwork = (text: string) => ipaddr.isValid(text) || ipaddr.isValidCIDR(text);

const userCache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');

/** docs/deployment.md describes each of these. */
const environment = z.object({
  PORT: whole(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder('data'),
  AUDIO_DIR: z.string().optional(),
  MODEL_DIR: folder(join(userCache, 'city-stories', 'models')),
  CONTENT_DIR: folder(join(PACKAGE_ROOT, 'content')),
  WEB_DIR: folder(join(PACKAGE_ROOT, 'dist', 'web')),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  AUDIO_CAP_MB: whole(1, 100_000_000).default(10_000),
  VOICE_THREADS: whole(1, 256).optional(),
  WRITER_URL: webUrl.optional(),
  WRITER_MODEL: z.string().optional(),
  WRITER_THREADS: whole(1, 256).optional(),
  KIWIX_URL: webUrl.optional(),
  KIWIX_BOOK: z.string().default('wikipedia_en'),
  FETCH_MODELS: onOff,
  RENDER_AHEAD: onOff,
  NO_CHARGE_BILLING: onOff,
  EDITOR_SECRET: z
    .string()
    .regex(/^[!-~]{16,200}$/, 'must be 16 to 200 ASCII characters with no spaces')
    .optional(),
  TRUST_PROXY: list
    .pipe(z.array(z.string().refine(isNetwork, 'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/8')))
    .optional(),
  RATE_LIMIT_FACTOR: whole(1, 100_000).default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
  APP_STORE_URL: webUrl.optional(),
  PLAY_STORE_URL: webUrl.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capitals or digits')
    .optional(),
  ANDROID_CERT_SHA256: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be like AB:CD:…'),
      ),
    )
    .optional(),
});

export type Settings = ReturnType<typeof readSettings>;

/** A variable that is set to nothing counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv = process.env) {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map(({ path, message }) => `Setting ${String(path[0])}: ${message}`).join('\n'),
    );
  }
  return { ...data, AUDIO_DIR: resolve(data.AUDIO_DIR ?? join(data.DATA_DIR, 'audio')) };
}

/** Where this machine reaches the server. */
export function originOf({ HOST, PORT }: Settings): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? '127.0.0.1' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}
