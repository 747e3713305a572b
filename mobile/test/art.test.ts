import { FLORAS, LIGHTS, MOTIFS, SKYLINES, TERRAINS, WATERS, type Scene } from '@city-stories/contract';
import { composeMedal, nameSize } from '../shared/art/composeMedal';
import { composeScene } from '../shared/art/composeScene';
import type { Layer } from '../shared/art/geometry';
import { METALS } from '../shared/art/palette';

const lisbon: Scene = {
  terrain: 'hills',
  water: 'river',
  skyline: 'tiled',
  flora: 'cypress',
  light: 'golden',
  motif: 'tram',
};
const vocabulary = {
  terrain: TERRAINS,
  water: WATERS,
  skyline: SKYLINES,
  flora: FLORAS,
  light: LIGHTS,
  motif: MOTIFS,
};

function expectDrawable(layers: Layer[]) {
  expect(layers.some(({ d }) => d !== '')).toBe(true);
  for (const { d, fill } of layers) {
    expect(d).not.toMatch(/[^MZ\d. -]/);
    expect(fill).toMatch(/^#[\da-f]{6}$/i);
  }
}

test.each(Object.entries(vocabulary))(
  'every %s draws its own picture in a few finite paths',
  (key, values) => {
    const pictures = values.map((value) => composeScene('lisbon', { ...lisbon, [key]: value }));
    for (const layers of pictures) {
      expectDrawable(layers);
      expect(layers.length).toBeLessThanOrEqual(27);
    }
    expect(new Set(pictures.map((layers) => JSON.stringify(layers))).size).toBe(values.length);
  },
);

test('every motif can be struck on a medal', () => {
  for (const motif of MOTIFS) {
    expectDrawable(composeMedal(motif, METALS.gold, { hasName: true, locked: false }));
    expectDrawable(composeMedal(motif, METALS.locked, { hasName: false, locked: true }));
  }
});

test('a city always draws the same, and another with the same scene differs', () => {
  expect(composeScene('lisbon', lisbon)).toEqual(composeScene('lisbon', lisbon));
  expect(composeScene('porto', lisbon)).not.toEqual(composeScene('lisbon', lisbon));
});

test('a name is on a medal only where it can be read', () => {
  expect(nameSize('Santiago de Compostela', 220)).toBeGreaterThanOrEqual(12);
  expect(nameSize('Rome', 92)).toBeUndefined();
});
