import { type Shades } from '../kit/materials';

export const PRETZEL_CRUST: Shades = ['#E59A48', '#B96422', '#74300E'];

/** The path of the dough rope from one end to the other, centered on the origin. */
export const PRETZEL_CENTERLINE =
  'M128 142C60 80 -6 20 -14 -50C-22 -160 -186 -170 -186 -24C-186 80 -100 146 0 146C100 146 186 80 186 -24C186 -170 22 -160 14 -50C6 20 -60 80 -128 142';
