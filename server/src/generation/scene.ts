import { distanceM, type Scene } from '@city-stories/contract';
import type { Place } from '../gazetteer/format';
import type { CitySeed } from '../seeds/format';

const SAME_STYLE_KM = 800;
const LIGHTS = ['dawn', 'day', 'golden', 'dusk'] as const;
const MODEST_MOTIFS: Partial<Record<Scene['skyline'], Scene['motif']>> = {
  tiled: 'bell-tower',
  gabled: 'church',
  timber: 'church',
  spires: 'church',
  colonial: 'bell-tower',
  medina: 'gate',
  eaves: 'pavilion',
};

/** Land from the elevation, roofs and trees from the nearest curated city. No water: the gazetteer knows of none. */
export function sceneFor(place: Place, curated: CitySeed[]): Scene {
  const [style] = curated
    .map(({ facts }) => ({ scene: facts.scene, km: distanceM(place, facts) / 1000 }))
    .filter(({ km }) => km < SAME_STYLE_KM)
    .sort((a, b) => a.km - b.km);
  const elevation = place.elevationM ?? 0;
  const latitude = Math.abs(place.lat);
  const terrain = elevation > 900 ? 'mountains' : elevation > 150 ? 'hills' : 'flat';
  const skyline = style && style.scene.skyline !== 'towers' ? style.scene.skyline : 'lowrise';
  return {
    terrain,
    water: 'none',
    skyline,
    flora: style?.scene.flora ?? (latitude < 24 ? 'palm' : latitude > 55 ? 'pine' : 'broadleaf'),
    light: LIGHTS[place.id % LIGHTS.length]!,
    motif: terrain === 'mountains' ? 'mountain' : (MODEST_MOTIFS[skyline] ?? 'clock-tower'),
  };
}
