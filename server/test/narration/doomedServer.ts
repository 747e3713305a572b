// A server for a test to kill. It reports the URL of its one chapter.
import { startNarration } from './harness';

const { text, ...options } = JSON.parse(process.argv[2]);
const server = await startNarration(options);
process.send(server.publish('doomed', text));
