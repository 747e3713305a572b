export const TERRAINS = [
  'flat',
  'hills',
  'mountains',
  'snowpeaks',
  'mesa',
  'volcano',
  'dunes',
  'karst',
] as const;
export const WATERS = ['none', 'river', 'sea', 'lake'] as const;
// prettier-ignore
export const SKYLINES = [
  'tiled', 'gabled', 'boulevard', 'towers', 'medina', 'domes', 'eaves', 'spires', 'colonial', 'timber',
  'whitewashed', 'lowrise',
] as const;
export const FLORAS = ['none', 'palm', 'pine', 'cypress', 'blossom', 'broadleaf', 'cactus'] as const;
export const LIGHTS = ['dawn', 'day', 'golden', 'dusk', 'night'] as const;
// prettier-ignore
export const MOTIFS = [
  'arch', 'arena', 'balloon', 'bell-tower', 'bridge', 'cable-car', 'castle', 'cathedral', 'church', 'clock-tower',
  'columns', 'dome', 'fort', 'gate', 'gondola', 'gopuram', 'iron-tower', 'lighthouse', 'minaret', 'mosque',
  'mountain', 'needle', 'obelisk', 'onion-domes', 'pagoda', 'palace', 'pavilion', 'pyramid', 'sailboat', 'shells',
  'skyscraper', 'spires', 'statue', 'step-pyramid', 'stupa', 'suspension-bridge', 'torii', 'tram', 'windmill',
] as const;

/** What the app draws a city's hero and medal from. */
export interface Scene {
  terrain: (typeof TERRAINS)[number];
  water: (typeof WATERS)[number];
  skyline: (typeof SKYLINES)[number];
  flora: (typeof FLORAS)[number];
  light: (typeof LIGHTS)[number];
  motif: (typeof MOTIFS)[number];
}
