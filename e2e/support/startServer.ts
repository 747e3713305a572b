import { startTestServer } from '../../server/test/support/server';
import { startStandInModel } from '../../server/test/support/standInModel';

/** The real backend and voices, with the first twelve cities. Only the language model is a stand-in. */
export default async function startServer() {
  const model = await startStandInModel();
  const server = await startTestServer({ WRITER_URL: model.url }, { voices: true });
  process.env.E2E_URL = server.url;
  return async () => {
    await server.stop();
    model.close();
  };
}
