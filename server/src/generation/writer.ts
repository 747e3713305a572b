import { CORE_KINDS, type CoreKind, type Language } from '@city-stories/contract';
import { fold, type Place } from '../gazetteer/format';
import { countryName, loadGazetteer } from '../gazetteer/gazetteer';
import type { CitySeed } from '../seeds/format';
import { checkChapter, Rejected, type ChapterText, type Fault } from './checks/chapter';
import { groundingIn, ordinaryWords } from './checks/grounding';
import { checkQuiz, type WrittenQuestion } from './checks/quiz';
import type { LanguageModel, Question } from './model/languageModel';
import { chapterQuestion, quizQuestion } from './prompts';
import { findArticle, type KiwixSettings } from './sources/article';
import { compileDossier, notesFor, type Dossier, type Notes, type WrittenKind } from './sources/dossier';

export interface WrittenChapter extends ChapterText {
  sources: string[];
}

export interface WriterOptions {
  model: LanguageModel;
  curated: CitySeed[];
  kiwix?: KiwixSettings;
  /** For one answer. */
  timeoutMs: number;
  signal?: AbortSignal;
  onRejected?(fault: Fault): void;
  onArticleError?(error: unknown): void;
}

const ATTEMPTS = 3;
/** A chapter that never passes is left out; a city with fewer than this has failed. */
export const MIN_CHAPTERS = 3;

/** Ours, not the model's, so that it is never left out. */
const REGIONAL_NOTICE: Record<Language, (name: string) => string> = {
  en: (name) => `Our sources say little about ${name} itself, so this chapter speaks of its region.`,
  es: (name) => `Nuestras fuentes dicen poco de ${name}, así que este capítulo habla de su región.`,
  fr: (name) => `Nos sources en disent peu sur ${name} : ce chapitre parle donc de sa région.`,
  de: (name) =>
    `Unsere Quellen sagen wenig über ${name} selbst, darum erzählt dieses Kapitel von der Region.`,
  it: (name) => `Le nostre fonti dicono poco su ${name}, quindi questo capitolo parla della sua regione.`,
};

/** Asks the model and lets through only what passes the checks. Knows nothing of storage. */
export class Writer {
  private readonly ordinary: Partial<Record<Language, Set<string>>> = {};

  constructor(private readonly options: WriterOptions) {}

  /** English where the model does not write the wanted language. */
  async languageFor(wanted: Language): Promise<Language> {
    return (await this.options.model.prepare()).languages.includes(wanted) ? wanted : 'en';
  }

  async research(place: Place): Promise<Dossier> {
    const { kiwix, curated, onArticleError } = this.options;
    const gazetteer = await loadGazetteer();
    const hasNamesake = gazetteer
      .named(`${place.name.en}, ${place.countryCode}`, 5)
      .some((other) => other.id !== place.id && fold(other.name.en) === fold(place.name.en));
    const article =
      kiwix && (await findArticle(kiwix, place, hasNamesake).catch((error) => void onArticleError?.(error)));
    return compileDossier(place, gazetteer, curated, article);
  }

  /** Undefined when no attempt passes. Throws when the model fails or times out. */
  async chapter(
    { place }: Dossier,
    kind: WrittenKind,
    notes: Notes,
    lang: Language,
    earlier: string[],
  ): Promise<WrittenChapter | undefined> {
    const placeName = place.name[lang];
    const unsupportedIn = this.grounding(place, notes.text, lang);
    const text = await this.attempt(chapterQuestion(placeName, kind, notes, lang), ATTEMPTS, (answer) =>
      checkChapter(answer, { lang, unsupportedIn, earlier, placeName }),
    );
    const notice = notes.isRegional ? `${REGIONAL_NOTICE[lang](placeName)}\n\n` : '';
    return text && { title: text.title, body: notice + text.body, sources: notes.sources };
  }

  /** Writes the core chapters that `written` lacks, and stops once the city can no longer reach MIN_CHAPTERS. */
  async *chapters(dossier: Dossier, lang: Language, written: Partial<Record<CoreKind, string>> = {}) {
    const bodies = Object.values(written);
    const missing = CORE_KINDS.filter((kind) => !written[kind]);
    for (const [index, kind] of missing.entries()) {
      if (bodies.length + missing.length - index < MIN_CHAPTERS) return;
      const chapter = await this.chapter(dossier, kind, notesFor(dossier, kind, lang), lang, bodies);
      if (chapter) bodies.push(chapter.body);
      yield { kind, chapter };
    }
  }

  quiz({ place }: Dossier, bodies: string[], lang: Language): Promise<WrittenQuestion[] | undefined> {
    const stories = bodies.map((body) => body.split('\n\n').at(-1)).join(' ');
    return this.attempt(quizQuestion(place.name[lang], stories, lang), 1, (answer) =>
      checkQuiz(answer, stories, this.grounding(place, stories, lang)),
    );
  }

  private grounding(place: Place, notes: string, lang: Language) {
    const ordinary = (this.ordinary[lang] ??= ordinaryWords(this.options.curated, lang));
    return groundingIn(
      `${notes} ${place.name[lang]} ${countryName(place.countryCode, lang)}`,
      lang,
      ordinary,
    );
  }

  private async attempt<T>(
    question: Question,
    attempts: number,
    check: (answer: string) => T,
  ): Promise<T | undefined> {
    const { model, timeoutMs, signal, onRejected } = this.options;
    for (let attempt = 0; attempt < attempts; attempt++) {
      signal?.throwIfAborted();
      // Node 20 may collect an AbortSignal.timeout that only AbortSignal.any refers to, and it then never fires.
      const limit = new AbortController();
      const timer = setTimeout(() => limit.abort(new Error('The model hit its timeout.')), timeoutMs);
      try {
        return check(await model.ask(question, AbortSignal.any([limit.signal, signal ?? limit.signal])));
      } catch (error) {
        if (!(error instanceof Rejected)) throw error;
        onRejected?.(error.fault);
      } finally {
        clearTimeout(timer);
      }
    }
  }
}
