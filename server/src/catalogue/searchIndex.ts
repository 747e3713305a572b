import { distance } from 'fastest-levenshtein';
import { countrySearchNames } from './countries';
import type { CityEntry } from './entries';
import { foldWords, spellingsOf } from './fold';

/** Lower is better. A whole country's name goes before the start of a city's: "india" is not Indianapolis. */
const RANK = { name: 0, country: 1, nameStart: 2, laterWord: 3, countryStart: 4 } as const;
const SHORTEST_WITH_TYPO = 4;

type Ranks = Map<string, number>;

const withOneLetterLess = (term: string) => [...term].map((_, at) => term.slice(0, at) + term.slice(at + 1));

/** One letter wrong, missing or extra, or two neighbours swapped. */
function isTypoOf(typed: string, term: string): boolean {
  if (distance(typed, term) <= 1) return true;
  const at = [...typed].findIndex((letter, index) => letter !== term[index]);
  return typed.slice(0, at) + typed.charAt(at + 1) + typed.charAt(at) + typed.slice(at + 2) === term;
}

const keepBest = (ranks: Ranks, cityId: string, rank: number) =>
  ranks.set(cityId, Math.min(rank, ranks.get(cityId) ?? rank));

/** Every look-up is a few hash reads, so a search costs about the same however many cities there are. */
export class SearchIndex {
  private readonly byPrefix = new Map<string, Ranks>();
  private readonly termsByDeletion = new Map<string, Set<string>>();
  private readonly ordered = new Map<Ranks, string[]>();
  private readonly indexed = new Map<string, { order: number; prefixes: Set<string> }>();
  private added = 0;

  /** Among equal matches, cities come in the order in which they were added. */
  add({ city, aliases }: CityEntry): void {
    this.remove(city.id);
    this.indexed.set(city.id, { order: this.added++, prefixes: new Set() });
    this.addNames(
      city.id,
      [...Object.values(city.name), ...aliases],
      RANK.name,
      RANK.nameStart,
      RANK.laterWord,
    );
    this.addNames(
      city.id,
      countrySearchNames(city.countryCode),
      RANK.country,
      RANK.countryStart,
      RANK.countryStart,
    );
  }

  remove(cityId: string): void {
    for (const prefix of this.indexed.get(cityId)?.prefixes ?? []) {
      const ranks = this.byPrefix.get(prefix)!;
      ranks.delete(cityId);
      this.ordered.delete(ranks);
    }
    this.indexed.delete(cityId);
  }

  /** City ids, best first. */
  search(query: string): readonly string[] {
    const words = foldWords(query);
    const direct = this.byPrefix.get(words.join(''));
    if (direct?.size) {
      if (!this.ordered.has(direct)) this.ordered.set(direct, this.inOrder(direct));
      return this.ordered.get(direct)!;
    }
    const forgiven = this.withTypo(words.join(''));
    return this.inOrder(forgiven.size || words.length < 2 ? forgiven : this.withEveryWord(words));
  }

  private addNames(cityId: string, names: string[], whole: number, start: number, later: number): void {
    const spellings = new Map(
      [...new Set(names)].flatMap(spellingsOf).map((words) => [words.join(' '), words]),
    );
    for (const words of spellings.values()) {
      words.forEach((word, at) => {
        this.addTerm(cityId, words.slice(at).join(''), at ? later : whole, at ? later : start);
        this.allowTypos(word);
      });
    }
  }

  private addTerm(cityId: string, term: string, wholeRank: number, startRank: number): void {
    for (let length = 1; length <= term.length; length++) {
      const prefix = term.slice(0, length);
      const ranks = this.byPrefix.get(prefix) ?? new Map<string, number>();
      this.byPrefix.set(prefix, keepBest(ranks, cityId, length === term.length ? wholeRank : startRank));
      this.ordered.delete(ranks);
      this.indexed.get(cityId)!.prefixes.add(prefix);
    }
    this.allowTypos(term);
  }

  /** A term and a typo of it always have a common form with at most one letter taken from each. */
  private allowTypos(term: string): void {
    if (term.length < SHORTEST_WITH_TYPO || this.termsByDeletion.get(term)?.has(term)) return;
    for (const form of [term, ...withOneLetterLess(term)]) {
      this.termsByDeletion.set(form, (this.termsByDeletion.get(form) ?? new Set<string>()).add(term));
    }
  }

  private withTypo(typed: string): Ranks {
    const ranks: Ranks = new Map();
    if (typed.length < SHORTEST_WITH_TYPO) return ranks;
    const near = [typed, ...withOneLetterLess(typed)].flatMap((form) => [
      ...(this.termsByDeletion.get(form) ?? []),
    ]);
    for (const term of new Set(near)) {
      if (isTypoOf(typed, term))
        this.byPrefix.get(term)?.forEach((rank, cityId) => keepBest(ranks, cityId, rank));
    }
    return ranks;
  }

  /** "paris france", "york new". */
  private withEveryWord(words: string[]): Ranks {
    const matches = words.map((word) => this.byPrefix.get(word) ?? this.withTypo(word));
    const [fewest, ...others] = matches.sort((a, b) => a.size - b.size);
    return new Map([...fewest!].filter(([cityId]) => others.every((ranks) => ranks.has(cityId))));
  }

  private inOrder(ranks: Ranks): string[] {
    const orderOf = (cityId: string) => this.indexed.get(cityId)!.order;
    return [...ranks.keys()].sort((a, b) => ranks.get(a)! - ranks.get(b)! || orderOf(a) - orderOf(b));
  }
}
