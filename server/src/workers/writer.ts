import { availableParallelism } from 'node:os';
import {
  getLlama,
  LlamaChatSession,
  LlamaLogLevel,
  resolveChatWrapper,
  type GbnfJsonObjectSchema,
} from 'node-llama-cpp';
import { TEMPERATURE, type Question } from '../generation/model/languageModel';
import type { LocalModelSettings, WorkerMessage } from '../generation/model/localModel';
import { obtainModel } from '../generation/model/models';

const CONTEXT_TOKENS = 3072;

const send = (message: WorkerMessage) => process.send?.(message);
const sendError = (error: Error) => send({ error: error.message });

async function start(settings: LocalModelSettings) {
  const { path, ...card } = await obtainModel(settings.modelDir, settings.model, settings.mayFetch);
  // llama.cpp's threads wait for one another by spinning, so they must not outnumber the free cores.
  const threads = settings.threads ?? Math.min(8, Math.ceil(availableParallelism() / 2));
  const llama = await getLlama({ build: 'never', logLevel: LlamaLogLevel.error, maxThreads: threads });
  const model = await llama.loadModel({ modelPath: path });
  const context = await model.createContext({ contextSize: CONTEXT_TOKENS, threads });
  const contextSequence = context.getSequence();
  const chatWrapper = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: 'discourage' } },
  });

  async function answer({ system, prompt, schema, maxTokens }: Question) {
    const grammar = await llama.createGrammarForJsonSchema(schema as GbnfJsonObjectSchema);
    const session = new LlamaChatSession({ contextSequence, chatWrapper, systemPrompt: system });
    const seed = Math.floor(Math.random() * 2 ** 31);
    send({ value: await session.prompt(prompt, { grammar, maxTokens, seed, temperature: TEMPERATURE }) });
    session.dispose();
  }

  process.on('message', (question: Question) => void answer(question).catch(sendError));
  send({ value: card });
}

process.on('disconnect', () => process.exit());
start(JSON.parse(process.argv[2]!)).catch(sendError);
