import loadEspeak from '@echogarden/espeak-ng-emscripten';

/** IPA with the text's punctuation. `_` parts the phonemes of a word. */
export type Phonemize = (spoken: string, dialect: string) => string;

async function load(): Promise<Phonemize> {
  const espeak = await loadEspeak();
  const worker = new espeak.eSpeakNGWorker();
  const decoder = new TextDecoder();
  let currentDialect: string | undefined;

  function clauseToIpa(clause: string) {
    const { ptr } = worker.convert_to_phonemes(clause, true);
    return decoder
      .decode(espeak.HEAPU8.subarray(ptr, espeak.HEAPU8.indexOf(0, ptr)))
      .replace(/\([a-z-]+\)|[|-]/g, '') // marks of borrowed words, clauses and weak vowels
      .replace(/[_\s]*\s[_\s]*/g, ' ')
      .replace(/_+/g, '_')
      .replace(/^[_ ]|[_ ]$/g, '');
  }

  return (spoken, dialect) => {
    if (dialect !== currentDialect) worker.set_voice((currentDialect = dialect));
    // espeak drops punctuation, which the voices need for their melody and pauses.
    return spoken
      .replace(/[^,;:.!?…]+/g, (clause) => ` ${clauseToIpa(clause)}`)
      .replace(/ +(?=[,;:.!?…])/g, '')
      .trim();
  };
}

let loaded: Promise<Phonemize> | undefined;
export const loadPhonemizer = () => (loaded ??= load());
