import fc from 'fast-check';
import { getGridLayout } from './gridLayout';

test.each([
  [1, 1],
  [2, 2],
  [5, 3],
  [6, 3],
  [12, 4],
])('%i foods in landscape take %i columns', (foodCount, expected) => {
  expect(getGridLayout(foodCount, { width: 812, height: 500 }, 20).columnCount).toBe(expected);
});

test('any section fits the area of any tablet without scrolling', () => {
  const areas = fc.record({
    width: fc.integer({ min: 560, max: 1310 }),
    height: fc.integer({ min: 300, max: 1000 }),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), areas, (foodCount, area) => {
      const { columnCount, tile } = getGridLayout(foodCount, area, 14);
      const rowCount = Math.ceil(foodCount / columnCount);

      expect(columnCount * (tile.width + 14) - 14).toBeLessThanOrEqual(area.width);
      expect(rowCount * (tile.height + 14) - 14).toBeLessThanOrEqual(area.height);
    }),
  );
});

test('a grid that fits is preferred to a larger one whose tiles are too narrow', () => {
  expect(getGridLayout(11, { width: 560, height: 300 }, 14)).toMatchObject({
    columnCount: 4,
    isScrollable: false,
  });
});

test('12 foods on a small phone scroll in 3 columns', () => {
  expect(getGridLayout(12, { width: 296, height: 260 }, 8)).toMatchObject({
    columnCount: 3,
    isScrollable: true,
  });
});

test('a tile is no wider than maxTileWidth', () => {
  expect(getGridLayout(1, { width: 1000, height: 1000 }, 20, 260).tile.width).toBe(260);
});
