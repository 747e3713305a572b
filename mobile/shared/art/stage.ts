/** Frames crop this about its centre, so the monument keeps to x 50–350 and y 50–250. */
export const CANVAS = { width: 400, height: 340 } as const;
/** Where the nearest houses meet the water or the ground. */
export const SHORE = 240;
