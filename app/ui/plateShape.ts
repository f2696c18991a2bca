export const VIEW_BOX = { width: 100, height: 76 };
export const RIM_RADIUS = 20;
/** The plate's edge shows below the rim. */
export const RIM_HEIGHT = VIEW_BOX.height - 2;

/** In viewBox units: the outline of each well, and the square that its food takes. */
export const WELLS = [
  {
    path: 'M20.5 5H51a6.5 6.5 0 0 1 6.5 6.5v51a6.5 6.5 0 0 1-6.5 6.5H20.5A15.5 15.5 0 0 1 5 53.5v-33A15.5 15.5 0 0 1 20.5 5Z',
    food: { left: 7.25, top: 13, size: 48 },
  },
  {
    path: 'M68 5h11.5A15.5 15.5 0 0 1 95 20.5v8a6.5 6.5 0 0 1-6.5 6.5H68a6.5 6.5 0 0 1-6.5-6.5v-17A6.5 6.5 0 0 1 68 5Z',
    food: { left: 65, top: 8, size: 25 },
  },
  {
    path: 'M68 39h20.5a6.5 6.5 0 0 1 6.5 6.5v8A15.5 15.5 0 0 1 79.5 69H68a6.5 6.5 0 0 1-6.5-6.5v-17A6.5 6.5 0 0 1 68 39Z',
    food: { left: 65, top: 41, size: 25 },
  },
];
