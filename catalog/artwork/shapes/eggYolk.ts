import type { Shades } from '../kit/materials';

export const RUNNY_YOLK: Shades = ['#FFDB4D', '#FFB414', '#E87A08'];
