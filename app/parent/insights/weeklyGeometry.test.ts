import { computeWeeklyGeometry } from './weeklyGeometry';

const BOUNDS = { left: 10, right: 40, top: 0, bottom: 200 };

function computeGeometry(percents) {
  return computeWeeklyGeometry(
    percents.map((percent) => ({ percent })),
    BOUNDS,
  );
}

test('the scale runs from 0% to 100%, whatever the rates are', () => {
  expect(computeGeometry([25, 50]).points).toMatchObject([
    { x: 10, y: 150 },
    { x: 40, y: 100 },
  ]);
});

test('a week without a rate is a gap in the line, not a zero', () => {
  expect(computeGeometry([100, 50, null, 0]).linePath).toBe('M10,0L20,100M40,200Z');
});
