import { buildSection } from '../../test/builders';
import { countSlots } from './pickLimit';

test('a section has as many slots as its pick limit', () => {
  expect(countSlots(buildSection({ pickLimit: 2 }), [])).toBe(2);
});

test('a section has no more slots than available foods', () => {
  expect(countSlots(buildSection({ pickLimit: 5 }), ['toast'])).toBe(2);
});
