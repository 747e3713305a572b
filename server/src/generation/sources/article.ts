import { convert } from 'html-to-text';
import { z } from 'zod';
import { fold, type Place } from '../../gazetteer/format';
import { countryName } from '../../gazetteer/gazetteer';

/** A `kiwix-serve` and the name of an English encyclopaedia in it. */
export interface KiwixSettings {
  url: string;
  book: string;
}

export interface Article {
  credit: string;
  paragraphs: string[];
}

const TIMEOUT_MS = 5000;
const MIN_PARAGRAPH_LENGTH = 60;
const DISAMBIGUATION = /(may|can|might) (also )?(refer to|mean)|more than one place/i;
const suggestions = z.array(z.object({ value: z.string(), path: z.string().optional() }));

function paragraphsOf(html: string): string[] {
  const selectors = [
    { selector: 'a', options: { ignoreHref: true } },
    ...['sup', 'img'].map((selector) => ({ selector, format: 'skip' })),
  ];
  const baseElements = { selectors: ['p'], orderBy: 'occurrence' as const };
  return convert(html, { baseElements, selectors, wordwrap: false }).split(/\n+/);
}

/** The article must name the place's region, or its country if the place has no namesake there. */
export async function findArticle(
  { url, book }: KiwixSettings,
  place: Place,
  hasNamesake: boolean,
): Promise<Article | undefined> {
  async function get(path: string) {
    const response = await fetch(url.replace(/\/*$/, path), { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = await response.text();
    if (!response.ok) throw new Error(`kiwix-serve answered ${response.status}`);
    return body;
  }
  const suggest = async (term: string) =>
    suggestions.parse(JSON.parse(await get(`/suggest?${new URLSearchParams({ content: book, term })}`)));

  const name = place.name.en;
  const areas = [place.region, hasNamesake ? '' : countryName(place.countryCode, 'en')]
    .filter(Boolean)
    .map(fold);
  for (const { value: title, path } of [
    ...(await suggest(`${name} ${place.region}`)),
    ...(await suggest(name)),
  ]) {
    const [subject = '', qualifier] = title.split(/[,(]/).map(fold);
    if (!path || subject !== fold(name) || (qualifier && !areas.includes(qualifier))) continue;
    const all = paragraphsOf(
      await get(`/raw/${book}/content/${encodeURIComponent(path).replaceAll('%2F', '/')}`),
    );
    const lead = all.slice(0, 2).join(' ');
    if (DISAMBIGUATION.test(lead) || !areas.some((area) => fold(lead).includes(area))) continue;
    const work = /wikivoyage/i.test(book) ? 'Wikivoyage' : /wikipedia/i.test(book) ? 'Wikipedia' : book;
    return {
      credit: `${work}: ${title}`,
      paragraphs: all.filter(({ length }) => length >= MIN_PARAGRAPH_LENGTH),
    };
  }
}
