import {useRef} from 'react';
import type {TextInput} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../../components/credentialFieldProps';
import {FormField} from '../../../components/FormField';
import {InlineMessage} from '../../../components/InlineMessage';
import {StackScreen} from '../../../components/StackScreen';
import {showToast} from '../../../components/Toast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {
  existingPasswordSchema,
  newPasswordSchema,
} from '../../../domain/validation';
import type {MemberScreenProps} from '../../../navigation/types';
import {useForm} from '../../../utils/useForm';

const schema = v.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: MemberScreenProps<'ChangePassword'>) {
  const {api} = useMemberSession();
  const newPasswordRef = useRef<TextInput>(null);
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {currentPassword: '', newPassword: ''},
    fieldsByErrorCode: {incorrect_password: 'currentPassword'},
    async onSubmit(passwords) {
      await api.account.changePassword(passwords);
      showToast('Your password has been changed.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <StackScreen
      onBack={navigation.goBack}
      title="Change password"
      subtitle="You’ll stay signed in here. Your other devices will be signed out.">
      <FormField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        form={formik}
        name="currentPassword"
        label="Current password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <FormField
        {...NEW_PASSWORD_FIELD_PROPS}
        ref={newPasswordRef}
        form={formik}
        name="newPassword"
        label="New password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={submitError} />
      <Button
        title="Save password"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </StackScreen>
  );
}
