import * as v from 'valibot';
import type {CheckIn} from '../types/api';
import {createTextSchema} from './validation';

/** A check-in's editable fields, as a form holds them. */
export interface CheckInValues {
  mood: number | null;
  note: string;
}

export interface CheckInEdit extends CheckInValues {
  /** The stored values that the edit started from. */
  base: CheckInValues;
}

export function createCheckInSchema(noteMaxLength: number) {
  return v.object({
    mood: v.nullable(v.number()),
    note: createTextSchema(noteMaxLength),
  });
}

export function getCheckInValues({mood, note}: CheckIn): CheckInValues {
  return {mood, note: note ?? ''};
}

export function areValuesEqual(
  left: CheckInValues,
  right: CheckInValues,
): boolean {
  return left.mood === right.mood && left.note.trim() === right.note.trim();
}

/** Returns true if saving `edit` would overwrite a change made since `base`. */
export function hasEditConflict(
  edit: CheckInEdit,
  stored: CheckInValues,
): boolean {
  return !areValuesEqual(stored, edit.base) && !areValuesEqual(stored, edit);
}

/**
 * Returns `editedNote`, followed by the lines that `storedNote` has gained since
 * `baseNote`. It must agree with the server's `merge_notes`.
 */
export function mergeNotes(
  baseNote: string,
  editedNote: string,
  storedNote: string,
): string {
  if (editedNote === baseNote) {
    return storedNote;
  }
  const knownLines = [...baseNote.split('\n'), ...editedNote.split('\n')];
  const addedLines = storedNote
    .split('\n')
    .filter(line => !knownLines.includes(line));
  return [editedNote, ...addedLines].join('\n').trim();
}

/** A three-way merge that keeps both sides' text, and the edited mood if any. */
export function mergeEdit(
  edit: CheckInEdit,
  stored: CheckInValues,
): CheckInEdit {
  return {
    base: stored,
    mood: edit.mood === edit.base.mood ? stored.mood : edit.mood,
    note: mergeNotes(edit.base.note, edit.note.trim(), stored.note),
  };
}
