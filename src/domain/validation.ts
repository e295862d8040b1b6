import * as v from 'valibot';

export const NOTE_MAX_LENGTH = 500;
export const WIN_MAX_LENGTH = 280;
export const GOAL_MAX_LENGTH = 120;

/** With the `u` flag, the range matches only a surrogate that has no pair. */
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const storableText = v.pipe(
  v.string(),
  v.check(
    text => !text.includes('\0') && !UNPAIRED_SURROGATE.test(text),
    'One character here can’t be saved. Try retyping anything you pasted.',
  ),
);

export function createTextSchema(maxLength: number) {
  return v.pipe(
    storableText,
    v.trim(),
    v.maxCodePoints(maxLength, `Keep it to ${maxLength} characters or fewer.`),
  );
}

/** A note merged from two devices can exceed the limit, and stays editable. */
export function getNoteMaxLength(
  storedNote: string | null | undefined,
): number {
  return Math.max(NOTE_MAX_LENGTH, [...(storedNote ?? '')].length);
}

export const winTextSchema = v.pipe(
  createTextSchema(WIN_MAX_LENGTH),
  v.nonEmpty('Write a few words about your win.'),
);

export const goalSchema = v.pipe(
  createTextSchema(GOAL_MAX_LENGTH),
  v.nonEmpty('Write a small goal to aim for.'),
  v.minCodePoints(3, 'Use at least 3 characters.'),
);

export const emailSchema = v.pipe(
  createTextSchema(254),
  v.nonEmpty('Enter your e-mail address.'),
  // valibot's email() refuses apostrophes and non-ASCII domains.
  v.regex(
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    'Enter an address like you@example.com.',
  ),
);

export const existingPasswordSchema = v.pipe(
  storableText,
  v.nonEmpty('Enter your password.'),
);

export const newPasswordSchema = v.pipe(
  storableText,
  v.minCodePoints(8, 'Use at least 8 characters.'),
  v.maxCodePoints(128, 'Keep it to 128 characters or fewer.'),
);

export const resetCodeSchema = v.pipe(
  storableText,
  v.transform(text => text.replace(/[\s.-]/g, '')),
  v.length(6, 'Enter the 6 digits from the e-mail.'),
);
