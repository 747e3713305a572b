import { createLog } from '../core/log';
import { readSettings } from '../core/settings';
import { fetchVoiceModels } from '../narration';
import { startServer } from '../server';

export async function serve({ fetch }: { fetch: boolean }): Promise<void> {
  const settings = readSettings();
  if (fetch && settings.FETCH_MODELS) {
    await fetchVoiceModels(settings.MODEL_DIR).catch((error: Error) =>
      console.error(
        `Could not fetch the voices: ${error.message}\nStories can be read but not heard. To try again, run "city-stories voices".`,
      ),
    );
  }
  const server = await startServer(settings, createLog(settings.LOG_LEVEL));
  let closing: Promise<void> | undefined;
  // npm and make pass a signal on to a process that already got it, so it may come twice.
  const stop = () => (closing ??= server.close().then(() => process.exit()));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  console.log(`City Stories is at ${server.url}`);
}
