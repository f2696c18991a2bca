import { isMenuExpired } from './menuExpiry';

const LOS_ANGELES_DINNER = { mealDate: '2027-01-11', utcOffsetMinutes: -480 };

test('a menu is current until 3 AM after its meal date', () => {
  expect(isMenuExpired(LOS_ANGELES_DINNER, Date.parse('2027-01-12T02:59:59-08:00'))).toBe(false);
});

test('a menu is expired from 3 AM after its meal date', () => {
  expect(isMenuExpired(LOS_ANGELES_DINNER, Date.parse('2027-01-12T03:00:00-08:00'))).toBe(true);
});
