const TEXT_FIELD_NAMES = ['note', 'goal', 'text'];

/** Returns the non-blank note, goal or win text of a mutation or a draft. */
export function findMemberText(record: object): string | undefined {
  const fields: Record<string, unknown> = {...record};
  return TEXT_FIELD_NAMES.map(name => fields[name])
    .filter(value => typeof value === 'string')
    .find(text => text.trim() !== '');
}
