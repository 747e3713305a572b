import type { Scene } from '@city-stories/contract';
import { beyond, type Shape } from '../geometry';
import { join } from '../shapes';
import {
  arena,
  castle,
  columns,
  fort,
  gate,
  mountain,
  palace,
  pyramid,
  shells,
  stepPyramid,
  triumphalArch,
} from './monuments';
import type { Motif } from './motif';
import {
  cathedral,
  church,
  domedHall,
  gopuram,
  mosque,
  onionDomes,
  pagoda,
  pavilion,
  spires,
  stupa,
  torii,
} from './temples';
import {
  bellTower,
  clockTower,
  ironTower,
  lighthouse,
  minaret,
  needle,
  obelisk,
  skyscraper,
  statue,
  windmill,
} from './towers';
import { balloon, bridge, cableCar, gondola, sailboat, suspensionBridge, tram } from './travel';

export type { Motif };

export const DRAWINGS: Record<Scene['motif'], Motif> = {
  arch: triumphalArch,
  arena,
  balloon,
  'bell-tower': bellTower,
  bridge,
  'cable-car': cableCar,
  castle,
  cathedral,
  church,
  'clock-tower': clockTower,
  columns,
  dome: domedHall,
  fort,
  gate,
  gondola,
  gopuram,
  'iron-tower': ironTower,
  lighthouse,
  minaret,
  mosque,
  mountain,
  needle,
  obelisk,
  'onion-domes': onionDomes,
  pagoda,
  palace,
  pavilion,
  pyramid,
  sailboat,
  shells,
  skyscraper,
  spires,
  statue,
  'step-pyramid': stepPyramid,
  stupa,
  'suspension-bridge': suspensionBridge,
  torii,
  tram,
  windmill,
};

export const silhouetteOf = (motif: Motif): Shape => join(motif.wall, motif.roof, motif.trim);
export const shadeOf = (motif: Motif): Shape => motif.shade ?? beyond(silhouetteOf(motif), 0, 0);
