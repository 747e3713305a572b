export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TOPICS = ['architecture', 'nature', 'nightlife', 'art'] as const;
export type Topic = (typeof TOPICS)[number];

export const INTERESTS = ['history', 'food', 'legends', 'language', ...TOPICS] as const;
export type Interest = (typeof INTERESTS)[number];

/** The five chapters of every city, in reading order. */
export const CORE_KINDS = ['origins', 'food', 'hiddenGems', 'legends', 'language'] as const;
export type CoreKind = (typeof CORE_KINDS)[number];

/** A landmark's story is a chapter too, so that it is read, narrated and downloaded like one. */
export const CHAPTER_KINDS = [...CORE_KINDS, 'daily', 'landmark'] as const;
export type ChapterKind = (typeof CHAPTER_KINDS)[number];

export const PLANS = ['monthly', 'annual', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const REPORT_REASONS = ['inaccurate', 'offensive', 'language', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const STANDARD_VOICE = 'standard';

/** The entry in a chapter's sources for facts that no consulted article gave. */
export const GENERAL_KNOWLEDGE = 'general knowledge';

export const QUIZ_LENGTH = 5;
export const QUIZ_OPTIONS = 4;

export const MAX_QUERY_LENGTH = 100;
export const MAX_PAGE_SIZE = 100;
export const MAX_BATCH_EVENTS = 200;
