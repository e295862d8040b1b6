import * as v from 'valibot';
import {
  emailSchema,
  getNoteMaxLength,
  goalSchema,
  newPasswordSchema,
  winTextSchema,
} from '../../src/domain/validation';

test.each([
  ['280 emoji', '🎉'.repeat(280), true],
  ['281 emoji', '🎉'.repeat(281), false],
  ['280 characters between spaces', ` ${'a'.repeat(280)} `, true],
  ['only whitespace', ' \n ', false],
  ['a NUL', 'a\0b', false],
  ['an unpaired surrogate', 'a\uD83Cb', false],
])('validates a win of %s', (_name, text, isValid) => {
  expect(v.is(winTextSchema, text)).toBe(isValid);
});

test.each([
  [2, false],
  [3, true],
  [120, true],
  [121, false],
])('validates a goal of %i characters', (length, isValid) => {
  expect(v.is(goalSchema, 'a'.repeat(length))).toBe(isValid);
});

test.each([
  [' member@example.com ', true],
  ["o'brien+money@example.co.uk", true],
  ['member@example', false],
  ['member example.com', false],
])('validates the e-mail address %j', (email, isValid) => {
  expect(v.is(emailSchema, email)).toBe(isValid);
});

test('a password keeps the spaces around it', () => {
  expect(v.parse(newPasswordSchema, ' two words ')).toBe(' two words ');
});

test.each([
  ['no note', null, 500],
  ['a merged note of 700 emoji', '🎉'.repeat(700), 700],
])('calculates the note limit for %s', (_name, storedNote, expectedLength) => {
  expect(getNoteMaxLength(storedNote)).toBe(expectedLength);
});
