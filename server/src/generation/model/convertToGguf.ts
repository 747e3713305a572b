import { randomUUID } from 'node:crypto';
import { open, readFile, rename, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';

// SmolLM2's makers publish bfloat16 safetensors; llama.cpp reads GGUF (version 3, as in ggml's docs/gguf.md).

interface Config {
  hidden_size: number;
  intermediate_size: number;
  max_position_embeddings: number;
  num_attention_heads: number;
  num_key_value_heads: number;
  num_hidden_layers: number;
  rms_norm_eps: number;
  rope_theta: number;
  bos_token_id: number;
  eos_token_id: number;
}
interface Tokenizer {
  added_tokens: { id: number }[];
  model: { vocab: Record<string, number>; merges: string[] };
}
interface Tensor {
  shape: number[];
  data_offsets: [number, number];
}

const TENSOR_NAMES: Record<string, string> = {
  embed_tokens: 'token_embd',
  norm: 'output_norm',
  input_layernorm: 'attn_norm',
  post_attention_layernorm: 'ffn_norm',
  q_proj: 'attn_q',
  k_proj: 'attn_k',
  v_proj: 'attn_v',
  o_proj: 'attn_output',
  gate_proj: 'ffn_gate',
  up_proj: 'ffn_up',
  down_proj: 'ffn_down',
};
const VALUE = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };
const TOKEN = { normal: 1, control: 3 };
const ALIGNMENT = 32;
const BLOCK = 32;
const CHAT_ML = `{% for m in messages %}{{ '<|im_start|>' + m['role'] + '\n' + m['content'] + '<|im_end|>\n' }}{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}`;

const u32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const u64 = (...values: number[]) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
const text = (value: string) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const padding = (length: number) => Buffer.alloc((ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT);

const whole = (value: number) => u32(VALUE.uint32, value);
const real = (value: number) =>
  Buffer.concat([u32(VALUE.float32), Buffer.from(Float32Array.of(value).buffer)]);
const string = (value: string) => Buffer.concat([u32(VALUE.string), text(value)]);
const list = (type: number, items: Buffer[]) =>
  Buffer.concat([u32(VALUE.array, type), u64(items.length), ...items]);

function metadataOf(config: Config, { added_tokens, model }: Tokenizer): Record<string, Buffer> {
  const tokens = Object.entries(model.vocab).sort((a, b) => a[1] - b[1]);
  const control = new Set(added_tokens.map(({ id }) => id));
  return {
    'general.architecture': string('llama'),
    'llama.block_count': whole(config.num_hidden_layers),
    'llama.context_length': whole(config.max_position_embeddings),
    'llama.embedding_length': whole(config.hidden_size),
    'llama.feed_forward_length': whole(config.intermediate_size),
    'llama.attention.head_count': whole(config.num_attention_heads),
    'llama.attention.head_count_kv': whole(config.num_key_value_heads),
    'llama.attention.layer_norm_rms_epsilon': real(config.rms_norm_eps),
    'llama.rope.freq_base': real(config.rope_theta),
    'tokenizer.chat_template': string(CHAT_ML),
    'tokenizer.ggml.model': string('gpt2'),
    'tokenizer.ggml.pre': string('smollm'),
    'tokenizer.ggml.bos_token_id': whole(config.bos_token_id),
    'tokenizer.ggml.eos_token_id': whole(config.eos_token_id),
    'tokenizer.ggml.merges': list(VALUE.string, model.merges.map(text)),
    'tokenizer.ggml.tokens': list(
      VALUE.string,
      tokens.map(([token]) => text(token)),
    ),
    'tokenizer.ggml.token_type': list(
      VALUE.int32,
      tokens.map(([, id]) => u32(control.has(id) ? TOKEN.control : TOKEN.normal)),
    ),
  };
}

/** llama.cpp rotates neighbouring rows of a head, where the original rotates its two halves. */
function interleaveHeads(values: Float32Array, width: number, headSize: number): Float32Array {
  const result = new Float32Array(values.length);
  for (let row = 0; row < values.length / width; row++) {
    const within = row % headSize;
    const from = row - within + (within >> 1) + (within % 2) * (headSize / 2);
    result.set(values.subarray(from * width, (from + 1) * width), row * width);
  }
  return result;
}

function toHalf(value: number): number {
  const size = Math.abs(value);
  const exponent = Math.max(Math.floor(Math.log2(size)), -14);
  return (value < 0 ? 0x8000 : 0) + ((exponent + 14) << 10) + Math.round(size * 2 ** (10 - exponent));
}

/** Q8_0 and Q4_0: each 32 weights share a half-precision scale. */
function quantise(values: Float32Array, bits: 4 | 8): Buffer {
  const blockBytes = 2 + (BLOCK * bits) / 8;
  const result = Buffer.alloc((values.length / BLOCK) * blockBytes);
  for (let start = 0, at = 0; start < values.length; start += BLOCK, at += blockBytes) {
    let peak = 0;
    for (let i = start; i < start + BLOCK; i++) if (Math.abs(values[i]!) > Math.abs(peak)) peak = values[i]!;
    const scale = peak / (bits === 8 ? 127 : -8);
    const inverse = scale ? 1 / scale : 0;
    result.writeUInt16LE(toHalf(scale), at);
    for (let i = 0; i < blockBytes - 2; i++) {
      const level = values[start + i]! * inverse;
      result[at + 2 + i] =
        bits === 8
          ? Math.floor(level + 0.5)
          : Math.min(15, level + 8.5) | (Math.min(15, values[start + i + BLOCK / 2]! * inverse + 8.5) << 4);
    }
  }
  return result;
}

const ENCODINGS = {
  float: { type: 0, blockBytes: 128, encode: (values: Float32Array) => Buffer.from(values.buffer) },
  fine: { type: 8, blockBytes: 34, encode: (values: Float32Array) => quantise(values, 8) },
  coarse: { type: 2, blockBytes: 18, encode: (values: Float32Array) => quantise(values, 4) },
};

async function readBytes(file: FileHandle, start: number, end: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(end - start), 0, end - start, start)).buffer;
}

function widen(bfloat16: Buffer): Float32Array {
  const halves = new Uint16Array(bfloat16.buffer);
  const words = new Uint32Array(halves.length);
  for (let i = 0; i < halves.length; i++) words[i] = halves[i]! << 16;
  return new Float32Array(words.buffer);
}

async function* ggufChunks(source: FileHandle, config: Config, tokenizer: Tokenizer) {
  const dataStart = 8 + Number((await readBytes(source, 0, 8)).readBigUInt64LE());
  const index: Record<string, Tensor> = JSON.parse((await readBytes(source, 8, dataStart)).toString());
  delete index.__metadata__;
  const tensors = Object.entries(index).map(([key, tensor]) => {
    const role = TENSOR_NAMES[key.split('.').at(-2)!];
    const layer = /layers\.(\d+)/.exec(key)?.[1];
    const encoding = tensor.shape.length === 1 ? ENCODINGS.float : layer ? ENCODINGS.coarse : ENCODINGS.fine;
    return { ...tensor, role, encoding, name: `${layer ? `blk.${layer}.` : ''}${role}.weight` };
  });

  const metadata = Object.entries(metadataOf(config, tokenizer));
  const parts: Buffer[] = [Buffer.from('GGUF'), u32(3), u64(tensors.length, metadata.length)];
  for (const [key, value] of metadata) parts.push(text(key), value);
  let offset = 0;
  for (const { name, shape, encoding } of tensors) {
    parts.push(text(name), u32(shape.length), u64(...[...shape].reverse()), u32(encoding.type), u64(offset));
    offset += (shape.reduce((a, b) => a * b) / BLOCK) * encoding.blockBytes;
    offset += padding(offset).length;
  }
  const header = Buffer.concat(parts);
  yield* [header, padding(header.length)];

  const headSize = config.hidden_size / config.num_attention_heads;
  for (const {
    role,
    encoding,
    data_offsets: [start, end],
  } of tensors) {
    const values = widen(await readBytes(source, dataStart + start, dataStart + end));
    const isRotated = role === 'attn_q' || role === 'attn_k';
    const data = encoding.encode(isRotated ? interleaveHeads(values, config.hidden_size, headSize) : values);
    yield* [data, padding(data.length)];
  }
}

/** Converts the SmolLM2 files in `folder`. The target appears only once it is whole. */
export async function convertToGguf(folder: string, target: string): Promise<void> {
  const json = async (name: string) => JSON.parse(await readFile(join(folder, name), 'utf8'));
  const source = await open(join(folder, 'model.safetensors'));
  const draft = `${target}.${randomUUID()}.part`;
  try {
    await writeFile(draft, ggufChunks(source, await json('config.json'), await json('tokenizer.json')), {
      flush: true,
    });
    await rename(draft, target);
  } finally {
    await source.close();
    await rm(draft, { force: true });
  }
}
