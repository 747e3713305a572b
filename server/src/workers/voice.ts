// The speech engine. It does one short step at a time; the server's queue decides whose.
import { speakPhrase } from '../narration/engine/phrase';
import type { StepReply, StepRequest } from '../narration/engine/protocol';
import { createSpeakers } from '../narration/engine/speakers';

const speakerOf = createSpeakers(JSON.parse(process.argv[2]!));
const tasks = new Map<number, ReturnType<typeof speakPhrase>>();

async function step({ task, order, forget }: StepRequest): Promise<StepReply> {
  forget.forEach((id) => tasks.delete(id));
  try {
    if (order) tasks.set(task, speakPhrase(await speakerOf(order.casting, order.lang), order));
    const { done, value } = await tasks.get(task)!.next();
    return done ? { error: 'A phrase ended short of its planned size.' } : { mp3: value };
  } catch (error) {
    return { error: (error as Error).message };
  }
}

process.on('message', async (request: StepRequest) => process.send!(await step(request), () => {}));
process.on('disconnect', () => process.exit());
// Ctrl-C reaches the whole process group; the server ends the engine when it is ready to.
process.on('SIGINT', () => {});
