import {hasEditConflict, mergeEdit} from '../../src/domain/checkInEdits';

const base = {mood: 2, note: 'Original'};

describe('hasEditConflict', () => {
  const edit = {base, mood: 2, note: 'Edited '};

  test.each([
    ['is unchanged', {mood: 2, note: 'Original'}, false],
    ['already equals the trimmed edit', {mood: 2, note: 'Edited'}, false],
    ['has another note', {mood: 2, note: 'Remote'}, true],
    ['has another mood', {mood: 5, note: 'Original'}, true],
  ])('when the stored check-in %s', (_description, stored, expected) => {
    expect(hasEditConflict(edit, stored)).toBe(expected);
  });
});

describe('mergeEdit', () => {
  test.each([
    ['Original', 'Remote', 'Remote'],
    ['Edited', 'Original', 'Edited'],
    ['Edited', 'Edited', 'Edited'],
    ['Edited', 'Remote', 'Edited\nRemote'],
    ['Edited', 'Original\nAppended', 'Edited\nAppended'],
    ['Edited', 'Originally fine', 'Edited\nOriginally fine'],
    ['Edited\nShared', 'Original\nShared', 'Edited\nShared'],
    ['Edited', '', 'Edited'],
    ['', 'Original\nAppended', 'Appended'],
  ])(
    'merges note %j and stored note %j into %j',
    (note, storedNote, expected) => {
      const merged = mergeEdit(
        {base, mood: 2, note},
        {mood: 2, note: storedNote},
      );

      expect(merged.note).toBe(expected);
    },
  );

  test.each([
    [2, 5, 5],
    [3, 5, 3],
    [null, 5, null],
  ])(
    'merges mood %j and stored mood %j into %j',
    (mood, storedMood, expected) => {
      const merged = mergeEdit(
        {...base, base, mood},
        {...base, mood: storedMood},
      );

      expect(merged.mood).toBe(expected);
    },
  );

  test('resolves the conflict', () => {
    const stored = {mood: 5, note: 'Remote'};

    const merged = mergeEdit({base, mood: 3, note: 'Edited'}, stored);

    expect(hasEditConflict(merged, stored)).toBe(false);
  });
});
