import * as v from 'valibot';
import { createRequiredTextSchema } from './text';

const NameSchema = createRequiredTextSchema(3, 'Type a name.');

function getFirstMessage(text) {
  return v.safeParse(NameSchema, text).issues?.[0].message;
}

test('outer spaces are removed', () => {
  expect(v.parse(NameSchema, '  Zoë ')).toBe('Zoë');
});

test('the length counts code points, not UTF-16 units', () => {
  expect(v.parse(NameSchema, '🙂🙂🙂')).toBe('🙂🙂🙂');
});

test('text over the limit names the limit', () => {
  expect(getFirstMessage('abcd')).toBe('Use 3 characters or fewer.');
});

test('blank text gets the message of its field', () => {
  expect(getFirstMessage('  ')).toBe('Type a name.');
});

test.each([
  ['NUL', 'a\0'],
  ['a lone surrogate', 'a\ud83d'],
])('text with %s is rejected', (_name, text) => {
  expect(getFirstMessage(text)).toBe('This has a character that can’t be saved. Type it again.');
});
