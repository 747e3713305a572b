import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES, type Language } from '@city-stories/contract';
import { isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { factsFile, seedId, textFile, type CitySeed } from './format';

export interface Mistake {
  file: string;
  line: number;
  cause: string;
}

export type SeedFile = Language | 'city';
export type KeyPath = readonly PropertyKey[];

/** Places a cause at the line of a key in one of a city's files. */
export type Blame = (file: SeedFile, path: KeyPath, cause: string) => Mistake;

export interface ReadSeed {
  seed: CitySeed;
  blame: Blame;
}

const PLAIN_SYNTAX_ERRORS = ['TAB_AS_INDENT', 'DUPLICATE_KEY', 'MULTIPLE_DOCS'];
const QUOTING_HINT = ' (a value with ": " in it, or a quotation mark first, must be quoted)';

export const describeMistake = ({ file, line, cause }: Mistake) => `${file}:${line}: ${cause}`;

export function listCityIds(citiesDir: string): string[] {
  return readdirSync(citiesDir, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
}

function parseYaml(file: string) {
  const lineCounter = new LineCounter();
  // YAML takes neither a lone CR nor the no-break space that pasting leaves after a key.
  const source = new TextDecoder()
    .decode(readFileSync(file))
    .replace(/\r\n?/g, '\n')
    .replace(/(?<=^ *[\w-]+:)\u00A0/gm, ' ');
  // The failsafe schema reads every scalar as text, so NO and 1755 stay as they were typed.
  const document = parseDocument(source, {
    schema: 'failsafe',
    lineCounter,
    prettyErrors: false,
  });
  return { document, lineAt: (offset: number) => lineCounter.linePos(offset).line };
}

/** Parses the file again: mistakes are rare, and 1,800 syntax trees are not worth keeping. */
function mistakeAt(file: string, path: KeyPath, cause: string): Mistake {
  const { document, lineAt } = parseYaml(file);
  let node: unknown = document.contents;
  let offset = 0;
  for (const key of path) {
    const pair = isMap(node)
      ? node.items.find((item) => isScalar(item.key) && item.key.value === key)
      : undefined;
    node = isSeq(node) ? node.items[Number(key)] : pair?.value;
    const marker = pair?.key ?? node;
    if (isNode(marker)) offset = marker.range?.[0] ?? offset;
  }
  return { file, line: lineAt(offset), cause: path.length ? `${path.join('.')}: ${cause}` : cause };
}

function readFile<T>(file: string, format: z.ZodType<T>, mistakes: Mistake[]): T | undefined {
  if (!existsSync(file)) {
    mistakes.push({ file, line: 1, cause: 'this file is missing' });
    return;
  }
  const { document, lineAt } = parseYaml(file);
  const [syntax] = document.errors;
  if (syntax) {
    const hint = PLAIN_SYNTAX_ERRORS.includes(syntax.code) ? '' : QUOTING_HINT;
    mistakes.push({ file, line: lineAt(syntax.pos[0]), cause: syntax.message + hint });
    return;
  }
  if (!isMap(document.contents)) {
    mistakes.push({ file, line: 1, cause: 'this file holds no "key: value" lines' });
    return;
  }
  let content: unknown;
  try {
    content = document.toJS({ maxAliasCount: 0 });
  } catch {
    let offset = 0;
    visit(document, { Alias: (_key, alias) => ((offset = alias.range?.[0] ?? 0), visit.BREAK) });
    mistakes.push({ file, line: lineAt(offset), cause: 'a value that starts with * must be quoted' });
    return;
  }
  if (JSON.stringify(content).includes('\uFFFD')) {
    mistakes.push({ file, line: 1, cause: 'this file is not UTF-8; save it again as UTF-8' });
    return;
  }
  const parsed = format.safeParse(content, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  for (const issue of parsed.error?.issues ?? []) {
    const path = issue.code === 'unrecognized_keys' ? [...issue.path, ...issue.keys.slice(0, 1)] : issue.path;
    mistakes.push(mistakeAt(file, path, issue.message));
  }
  return parsed.data;
}

/** Reads one city's folder. Without `read`, the mistakes say why it cannot be loaded. */
export function readCity(citiesDir: string, id: string): { read?: ReadSeed; mistakes: Mistake[] } {
  const pathOf = (file: SeedFile) => join(citiesDir, id, `${file}.yaml`);
  const blame: Blame = (file, path, cause) => mistakeAt(pathOf(file), path, cause);
  const mistakes: Mistake[] = [];
  if (!seedId.safeParse(id).success) {
    mistakes.push({
      file: pathOf('city'),
      line: 1,
      cause: 'name the folder in lower-case letters and hyphens',
    });
  }
  const facts = readFile(pathOf('city'), factsFile, mistakes);
  const texts = LANGUAGES.map((lang) => [lang, readFile(pathOf(lang), textFile, mistakes)] as const);
  if (!facts || mistakes.length) return { mistakes };

  const text = Object.fromEntries(texts) as CitySeed['text'];
  for (const lang of LANGUAGES) {
    for (const key of Object.keys({ ...facts.landmarks, ...text[lang].landmarks })) {
      if (!text[lang].landmarks[key]) mistakes.push(blame(lang, ['landmarks', key], 'is missing'));
      if (!facts.landmarks[key]) mistakes.push(blame(lang, ['landmarks', key], 'is not in city.yaml'));
    }
  }
  return mistakes.length ? { mistakes } : { read: { seed: { id, facts, text }, blame }, mistakes };
}
