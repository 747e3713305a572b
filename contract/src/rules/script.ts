import type { Language } from '../vocabulary';

export interface ScriptLine {
  text: string;
  /** -1 for the title. */
  paragraph: number;
}

export function splitSentences(paragraph: string, _lang: Language): string[] {
  return paragraph.split(/(?<=[.!?…][»”’“]?)\s+(?=[\p{Lu}«“„¿¡])/u);
}

/** What the Reader highlights and the voice speaks, line for line: the title, then each sentence. */
export function scriptOf(title: string, body: string, lang: Language): ScriptLine[] {
  const sentences = body
    .split('\n\n')
    .flatMap((text, paragraph) => splitSentences(text, lang).map((text) => ({ text, paragraph })));
  return [{ text: title, paragraph: -1 }, ...sentences];
}
