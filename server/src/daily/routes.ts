import { dailyStory, language, localDate } from '@city-stories/contract/schemas';
import { z } from 'zod';
import type { ChapterEntry } from '../catalogue/entries';
import { utcDate } from '../core/dates';
import { answers, MAYBE_SIGNED_IN, type Api } from '../http/api';
import { sendKept } from '../http/json';
import type { Services } from '../services';

export function dailyRoutes(api: Api, { daily, reading, callers }: Services): void {
  api.get(
    '/daily',
    {
      onRequest: callers.optional,
      schema: {
        summary: "Read a date's story",
        security: MAYBE_SIGNED_IN,
        querystring: z.object({ date: localDate.optional(), lang: language.optional() }),
        response: answers(dailyStory),
      },
    },
    ({ caller, query: { date = utcDate(), lang } }, reply) => {
      const replyWith = (chapter: ChapterEntry) => reading.story(caller, chapter, lang, date);
      const chapter = daily.of(date);
      sendKept(reply, chapter instanceof Promise ? chapter.then(replyWith) : replyWith(chapter));
    },
  );
}
