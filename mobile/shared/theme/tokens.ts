/** The one source of colour, type and shape. It feeds NativeWind's classes and whatever is drawn in SVG. */
export const LIGHT = {
  page: '#F2EBDD',
  card: '#FAF5EA',
  bar: '#FEFCF9',
  print: '#231910',
  quiet: '#6B5E52',
  rule: '#2319101A',
  outline: '#2319102E',
  accent: '#B85A38',
  link: '#9A5230',
  success: '#54513C',
  danger: '#881337',
  action: '#231910',
  'on-action': '#F2EBDD',
  spoken: '#EBD2B4',
  live: '#231910',
  'on-live': '#F2EBDD',
  'live-quiet': '#BFB29D',
  'live-accent': '#D89A7C',
  'live-rule': '#F2EBDD29',
  gold: '#C99A3E',
  scrim: '#150E08B3',
};

export type Palette = typeof LIGHT;
export type Colour = keyof Palette;

export const DARK: Palette = {
  ...LIGHT,
  page: '#17110B',
  card: '#231A12',
  bar: '#1D150E',
  print: '#F2EBDD',
  quiet: '#BFB29D',
  rule: '#F2EBDD1A',
  outline: '#F2EBDD33',
  accent: '#CF7551',
  link: '#E0A588',
  success: '#B9B98F',
  danger: '#F2A0B1',
  action: '#F2EBDD',
  'on-action': '#231910',
  spoken: '#573821',
  live: '#35271A',
};

export const FONTS = {
  serif: 'CormorantGaramond_600SemiBold',
  flourish: 'CormorantGaramond_500Medium_Italic',
  sans: 'Jost_400Regular',
  strong: 'Jost_500Medium',
  mono: 'JetBrainsMono_500Medium',
};

/** Size and line height. */
export const TYPE_SCALE = {
  screen: [38, 42],
  hero: [28, 32],
  row: [22, 26],
  story: [18, 29],
  title: [17, 22],
  body: [15, 21],
  small: [12, 16],
} as const;

export const RADII = { mark: 4, button: 12, card: 20, sheet: 28, full: 9999 };
