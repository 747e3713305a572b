export * from './account';
export * from './billing';
export * from './catalogue';
export * from './common';
export * from './duels';
export * from './generation';
export * from './narration';
export * from './progress';
