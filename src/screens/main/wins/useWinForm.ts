import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';
import {showToast} from '../../../components/Toast';
import {useMemberData} from '../../../context/MemberDataContext';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {useTime} from '../../../context/TimeContext';
import {useDraftForm} from '../../../context/useDraftForm';
import {clampDate} from '../../../domain/dates';
import {winTextSchema} from '../../../domain/validation';
import {getWinDateRange} from '../../../domain/wins';
import {getWinDraftKey} from './winDrafts';

/** A null `date` is the day of saving, so an old draft does not backdate a win. */
const winSchema = v.object({text: winTextSchema, date: v.nullable(v.string())});

/** Edits the win with `winId`. If there is no such win, saving creates one. */
export function useWinForm(winId: string | undefined, onSaved: () => void) {
  const {haptics} = useServices();
  const {wins} = useMemberData();
  const {today} = useTime();
  const enqueueMutation = useEnqueueMutation();
  // One id for the form's lifetime makes a repeated submission idempotent.
  const [newWinId] = useState(() => createUuid());
  const win = winId ? wins.get(winId) : undefined;

  const form = useDraftForm(getWinDraftKey(winId), {
    schema: winSchema,
    initialValues: {text: win?.text ?? '', date: win?.date ?? null},
    async onSubmit({text, date}) {
      await enqueueMutation({
        type: win ? 'win.update' : 'win.create',
        winId: win?.id ?? newWinId,
        text,
        date: clampDate(date ?? today, getWinDateRange(today)),
      });
      haptics.playFeedback('success');
      showToast(win ? 'Win updated.' : 'Added to your wins.');
      // The Wins screen reads the drafts as soon as the sheet closes.
      form.clearDraft();
      onSaved();
    },
  });

  const {text, date} = form.formik.values;
  const isEditing = winId !== undefined;
  return {
    ...form,
    date: date ?? today,
    isWinDeleted: isEditing && !win,
    hasUnsavedEdit: isEditing && (text !== win?.text || date !== win.date),
  };
}
