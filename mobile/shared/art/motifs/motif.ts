import type { Shape } from '../geometry';
import type { Paint } from '../palette';

/** A monument about 100 high and at most 130 wide, centred on x = 0. Its parts are painted in this order. */
export interface Motif {
  paints: readonly [wall: Paint, roof: Paint, trim: Paint];
  wall: Shape;
  roof: Shape;
  trim: Shape;
  openings: Shape;
  /** The side away from the light. Without it, the right half. */
  shade?: Shape;
  /** Where it stands. Without it, among the houses. */
  site?: 'street' | 'water' | 'span' | 'air';
  /** Wires and spans that run on to the edges of a scene, and are left off a medal. */
  surroundings?: Shape;
}
