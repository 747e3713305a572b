import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { LANGUAGES } from '@city-stories/contract';
import { OperatorError } from '../../core/errors';
import { fetchModelFile, modelPath, type ModelFile } from '../../core/modelFiles';
import { convertToGguf } from './convertToGguf';
import type { ModelCard } from './languageModel';

interface LocalModel extends ModelCard {
  weights: ModelFile;
  /** Set for weights published as safetensors, which are converted once. */
  companions?: ModelFile[];
}

type Pin = [bytes: number, sha256: string];

function smolLm(size: string, weights: Pin, config: Pin): LocalModel {
  const file = (path: string, [bytes, sha256]: Pin): ModelFile => ({
    repo: `HuggingFaceTB/SmolLM2-${size}-Instruct`,
    path,
    bytes,
    digest: `sha256:${sha256}`,
  });
  const tokenizer: Pin = [2_104_556, '9ca9acddb6525a194ec8ac7a87f24fbba7232a9a15ffa1af0c1224fcd888e47c'];
  return {
    name: `SmolLM2-${size}`,
    languages: ['en'],
    weights: file('model.safetensors', weights),
    companions: [file('config.json', config), file('tokenizer.json', tokenizer)],
  };
}

/** Best first. All are under the Apache 2.0 licence. */
export const LOCAL_MODELS: LocalModel[] = [
  {
    name: 'Qwen3.5-2B',
    languages: LANGUAGES,
    weights: {
      repo: 'unsloth/Qwen3.5-2B-GGUF',
      path: 'Qwen3.5-2B-Q4_K_M.gguf',
      bytes: 1_280_835_840,
      digest: 'sha256:aaf42c8b7c3cab2bf3d69c355048d4a0ee9973d48f16c731c0520ee914699223',
    },
  },
  smolLm(
    '1.7B',
    [3_422_777_952, 'f55217be716b6a997b97b9d8d7eb6fad02e00858f5010ec24f64603c3a98a0e8'],
    [908, '994f50b16abb4ae00880baefe03c10260b5bd608d2bf586f7056ca05a534feea'],
  ),
  smolLm(
    '360M',
    [723_674_912, 'e6bffe7435d7ddc10fd3b9a9efd429dafbacb1cb17015fb5562664e7532bf86e'],
    [846, '224f72354f10d617a359cc82ad15a3c96e866b9b2ffadb81997eeea9e88e22ee'],
  ),
];

function ggufPath(modelDir: string, { weights, companions }: LocalModel): string {
  const path = modelPath(modelDir, weights);
  return companions ? join(dirname(path), 'converted-v1.gguf') : path;
}

async function install(modelDir: string, model: LocalModel): Promise<void> {
  for (const file of [...(model.companions ?? []), model.weights]) await fetchModelFile(modelDir, file);
  if (!model.companions) return;
  const weights = modelPath(modelDir, model.weights);
  await convertToGguf(dirname(weights), ggufPath(modelDir, model));
  await rm(weights, { force: true });
}

/** The wanted model, or else the best one installed, or else the best one that can be fetched. */
export async function obtainModel(
  modelDir: string,
  wanted?: string,
  mayFetch = true,
): Promise<ModelCard & { path: string }> {
  if (wanted?.endsWith('.gguf')) return { name: basename(wanted), languages: LANGUAGES, path: wanted };
  const choices = LOCAL_MODELS.filter(({ name }) => !wanted || name.toLowerCase() === wanted.toLowerCase());
  if (!choices.length) {
    const names = LOCAL_MODELS.map(({ name }) => name).join(', ');
    throw new OperatorError(`WRITER_MODEL must be the path of a .gguf file or one of ${names}.`);
  }
  const installed = choices.find((model) => existsSync(ggufPath(modelDir, model)));
  if (!installed && !mayFetch)
    throw new OperatorError('No language model is installed, and FETCH_MODELS is off.');
  const reasons: string[] = [];
  for (const model of installed ? [installed] : choices) {
    try {
      if (!installed) await install(modelDir, model);
      return { name: model.name, languages: model.languages, path: ggufPath(modelDir, model) };
    } catch (error) {
      reasons.push((error as Error).message);
    }
  }
  throw new OperatorError(`No language model could be fetched.\n${reasons.join('\n')}`);
}
