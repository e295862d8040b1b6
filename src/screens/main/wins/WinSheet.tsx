import {useCallback} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {FormField} from '../../../components/FormField';
import {InlineMessage} from '../../../components/InlineMessage';
import {Sheet} from '../../../components/Sheet';
import {useTheme} from '../../../context/ThemeContext';
import type {LocalDate} from '../../../domain/dates';
import {WIN_MAX_LENGTH} from '../../../domain/validation';
import {useWinForm} from './useWinForm';
import {WinDateField} from './WinDateField';

interface WinSheetProps {
  /** The manual win to edit. Omit it to add one. */
  winId?: string;
  onClose(): void;
}

function WinForm({winId, onClose}: WinSheetProps) {
  const {tw} = useTheme();
  const form = useWinForm(winId, onClose);
  const {setFieldValue} = form.formik;
  const setDate = useCallback(
    (date: LocalDate) => setFieldValue('date', date),
    [setFieldValue],
  );

  function discardEdit() {
    form.clearDraft();
    onClose();
  }

  return (
    <>
      {form.isWinDeleted && (
        <InlineMessage
          variant="info"
          message="This win was deleted on another device. Your words are still here if you’d like to keep them."
        />
      )}
      <WinDateField date={form.date} onChange={setDate} />
      <FormField
        form={form.formik}
        name="text"
        label="What went well?"
        placeholder="Opened a letter I’d been putting off"
        hint="Never shared with other members"
        hintIcon="lock-outline"
        characterLimit={WIN_MAX_LENGTH}
        multiline
      />
      <InlineMessage message={form.submitError} />
      <View style={tw`gap-1`}>
        <Button
          title={form.isWinDeleted ? 'Save as a new win' : 'Save win'}
          isLoading={form.formik.isSubmitting}
          onPress={form.submitForm}
        />
        {form.hasUnsavedEdit && (
          <Button
            title="Discard changes"
            variant="dangerText"
            size="small"
            onPress={discardEdit}
          />
        )}
      </View>
    </>
  );
}

/** Adds or edits a manual win. It is open while it is mounted. */
export function WinSheet({winId, onClose}: WinSheetProps) {
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={winId ? 'Edit your win' : 'Add a win'}
      subtitle={winId ? undefined : 'Small ones count too.'}>
      <WinForm winId={winId} onClose={onClose} />
    </Sheet>
  );
}
