import type { ChildProcess } from 'node:child_process';
import { forkWorker } from '../../core/paths';
import type { LanguageModel, ModelCard, Question } from './languageModel';

export interface LocalModelSettings {
  modelDir: string;
  /** A name from LOCAL_MODELS, or the path of a GGUF file. Unset: the best that can be had. */
  model?: string;
  threads?: number;
  /** False: use only a model that is installed. */
  mayFetch?: boolean;
}

/** The worker first sends its card, then one answer for each question. */
export type WorkerMessage = { value: ModelCard | string } | { error: string };

const IDLE_MS = 5 * 60_000;

function nextMessage<T>(child: ChildProcess): Promise<T> {
  return new Promise((resolve, reject) => {
    const onClose = () => reject(new Error("The language model's process ended."));
    child.once('close', onClose).once('message', (message: WorkerMessage) => {
      child.off('close', onClose);
      if ('error' in message) reject(new Error(message.error));
      else resolve(message.value as T);
    });
  });
}

/** A model in a process of its own, which starts on first use and ends when idle, to give its memory back. */
export function localModel(settings: LocalModelSettings): LanguageModel {
  let worker: { child: ChildProcess; card: Promise<ModelCard> } | undefined;
  let idle: NodeJS.Timeout | undefined;

  function close() {
    clearTimeout(idle);
    worker?.child.kill('SIGKILL');
    worker = undefined;
  }

  async function withWorker<T>(use: (child: ChildProcess, card: ModelCard) => Promise<T>): Promise<T> {
    clearTimeout(idle);
    if (!worker?.child.connected) {
      const child = forkWorker('writer', [JSON.stringify(settings)]);
      // A send to a dead process also ends in `close`, which is where it is handled.
      child.on('error', () => {});
      worker = { child, card: nextMessage<ModelCard>(child) };
    }
    try {
      const result = await use(worker.child, await worker.card);
      idle = setTimeout(close, IDLE_MS).unref();
      return result;
    } catch (error) {
      close();
      throw error;
    }
  }

  return {
    prepare: () => withWorker(async (_child, card) => card),
    ask: (question: Question, signal) =>
      withWorker(async (child) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', close);
        child.send(question);
        return nextMessage<string>(child).finally(() => signal.removeEventListener('abort', close));
      }),
    close,
  };
}
