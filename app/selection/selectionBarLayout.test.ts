import { getSlotLayout, getWellLayout } from './selectionBarLayout';

test('wells that fit keep their preferred widths', () => {
  expect(getWellLayout([100, 200, 100], 0, 800).wellWidths).toEqual([100, 200, 100]);
});

test('wells that nearly fit shrink together', () => {
  expect(getWellLayout([100, 200, 100], 0, 320).wellWidths).toEqual([80, 160, 80]);
});

test('when space is short, the wells of the other sections collapse', () => {
  expect(getWellLayout([400, 400, 400, 400], 1, 600).wellWidths).toEqual([100, 300, 100, 100]);
});

test('slots wrap into rows when that makes them larger', () => {
  expect(getSlotLayout(4, { width: 100, height: 100 }, 4, 60)).toEqual({
    columnCount: 2,
    slotSize: 48,
  });
});
