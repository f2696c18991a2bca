import { parseSignInLink } from './signInLink';

test.each([
  'https://meals.example.com/sign-in#code=BCDF2345',
  'https://Meals.Example.com/sign-in/#code=BCDF2345',
  'https://meals.example.com/sign-in?utm_source=mail#code=BCDF2345',
  'childmealmenu://sign-in#code=BCDF2345',
])('%s holds a code', (url) => {
  expect(parseSignInLink(url)).toBe('BCDF2345');
});

test.each([
  'otherapp://sign-in#code=BCDF2345',
  'https://meals.example.com/terms#code=BCDF2345',
  'childmealmenu://sign-in',
  'childmealmenu://sign-in#code=BCDF23456',
])('%s is not a sign-in link', (url) => {
  expect(parseSignInLink(url)).toBeNull();
});
