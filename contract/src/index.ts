// The app takes only types from the schemas, so zod stays out of its bundle.
export type * from './schemas';
export * from './audio';
export * from './errors';
export * from './rules/chapterId';
export * from './rules/duel';
export * from './rules/geo';
export * from './rules/ledger';
export * from './rules/localized';
export * from './rules/pro';
export * from './rules/script';
export * from './rules/standing';
export * from './rules/streak';
export * from './scene';
export * from './vocabulary';
