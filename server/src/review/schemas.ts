import { id, instant, localized } from '@city-stories/contract/schemas';
import { z } from 'zod';

const state = z.enum(['published', 'flagged', 'hidden', 'removed']);

export const flagList = z.object({
  flags: z.array(z.object({ chapterId: id, state, flaggedAt: instant, reports: z.int() })),
});
export type FlagList = z.infer<typeof flagList>;

export const chapterReview = z.object({
  chapterId: id,
  state,
  source: z.enum(['curated', 'ai']),
  title: localized,
  body: localized,
  sources: z.array(z.string()),
  reasons: z.array(z.string()),
});
export type ChapterReview = z.infer<typeof chapterReview>;
