import type { Scene } from '@city-stories/contract';

/** Blends two #rrggbb colours. */
export function mix(from: string, to: string, amount: number): string {
  const channel = (at: number) => {
    const read = (colour: string) => parseInt(colour.slice(at, at + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * amount)
      .toString(16)
      .padStart(2, '0');
  };
  return `#${channel(1)}${channel(3)}${channel(5)}`;
}

export const PAINT = {
  white: '#FFF8EA',
  stone: '#F3DFB8',
  sand: '#E8B878',
  ochre: '#E9AE45',
  yellow: '#F5BC2F',
  rose: '#E59A7C',
  clay: '#D67B4F',
  terracotta: '#B85A38',
  vermilion: '#D0452B',
  brick: '#9C4632',
  wood: '#77472F',
  iron: '#6B4638',
  slate: '#44566A',
  charcoal: '#38393F',
  copper: '#4F9485',
  blue: '#2F6C9C',
  glass: '#6F9BB0',
  mist: '#B4CBCB',
  gold: '#EDB94A',
  ink: '#33222A',
  lamp: '#FFD37A',
  leaf: '#2C5442',
  leafLit: '#5C8552',
  blossom: '#E58FA0',
  blossomLit: '#FBCFD0',
  meadow: '#7C9660',
} as const;
export type Paint = keyof typeof PAINT;

export interface Lighting {
  /** From the top of the sky to the horizon. */
  sky: readonly [string, string, string];
  orb: string;
  cloud: string;
  /** What far things fade into. */
  distance: string;
  shadow: string;
  water: string;
  /** The colour that this light casts on everything, and how strongly. */
  cast: string;
  strength: number;
  lampsLit: boolean;
}

// prettier-ignore
export const LIGHTING: Record<Scene['light'], Lighting> = {
  dawn: { sky: ['#8FA6C0', '#F0C1B6', '#FDE6C4'], orb: '#FFF6E0', cloud: '#FDE9DC', distance: '#9C93B4', shadow: '#4A3560', water: '#6F8FAE', cast: '#B98AA0', strength: 0.12, lampsLit: false },
  day: { sky: ['#4F9DB8', '#9CCDCF', '#F1EDD2'], orb: '#FFF6D2', cloud: '#FFFBEF', distance: '#739FB0', shadow: '#27405E', water: '#2B7F98', cast: '#FFF3D6', strength: 0.03, lampsLit: false },
  golden: { sky: ['#DD8A52', '#F4BE6E', '#FDE7B0'], orb: '#FFF7DA', cloud: '#FDE3B4', distance: '#BC8572', shadow: '#63302E', water: '#377B84', cast: '#E8903E', strength: 0.1, lampsLit: false },
  dusk: { sky: ['#3D3C6C', '#B8647A', '#F9B26E'], orb: '#FFDFA0', cloud: '#EE9C88', distance: '#75537E', shadow: '#36204A', water: '#463F70', cast: '#6A3560', strength: 0.3, lampsLit: true },
  night: { sky: ['#101A36', '#233A62', '#5A7394'], orb: '#FBF0CF', cloud: '#48608A', distance: '#2A3F68', shadow: '#0E1430', water: '#172A4E', cast: '#1A2650', strength: 0.6, lampsLit: true },
};

export const litBy = (light: Lighting, paint: Paint, share = 1) =>
  mix(PAINT[paint], light.cast, light.strength * share);

export interface Metal {
  highlight: string;
  bright: string;
  base: string;
  deep: string;
  engraving: string;
}

// prettier-ignore
export const METALS = {
  bronze: { highlight: '#F8E6C2', bright: '#DDB67E', base: '#B58850', deep: '#77522A', engraving: '#35220E' },
  silver: { highlight: '#FFFFFF', bright: '#E4E5E4', base: '#B1B5B8', deep: '#70767D', engraving: '#292D33' },
  gold: { highlight: '#FFF6CF', bright: '#F3D37A', base: '#D0A03C', deep: '#8F6519', engraving: '#432C06' },
  copper: { highlight: '#FFE3CE', bright: '#EDAE87', base: '#CB7F55', deep: '#8A452A', engraving: '#3A180B' },
  locked: { highlight: '#E6E0D4', bright: '#B9B2A6', base: '#DDD7CB', deep: '#C8C1B5', engraving: '#5C554C' },
} satisfies Record<string, Metal>;
