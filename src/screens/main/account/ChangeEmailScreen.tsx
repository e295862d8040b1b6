import {useRef} from 'react';
import type {TextInput} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
} from '../../../components/credentialFieldProps';
import {FormField} from '../../../components/FormField';
import {InlineMessage} from '../../../components/InlineMessage';
import {StackScreen} from '../../../components/StackScreen';
import {showToast} from '../../../components/Toast';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {emailSchema, existingPasswordSchema} from '../../../domain/validation';
import type {MemberScreenProps} from '../../../navigation/types';
import {useForm} from '../../../utils/useForm';

const schema = v.object({email: emailSchema, password: existingPasswordSchema});

export function ChangeEmailScreen({
  navigation,
}: MemberScreenProps<'ChangeEmail'>) {
  const {api, syncEngine} = useMemberSession();
  const {user} = useMemberData();
  const passwordRef = useRef<TextInput>(null);
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {email: '', password: ''},
    fieldsByErrorCode: {
      email_already_registered: 'email',
      incorrect_password: 'password',
    },
    async onSubmit(body) {
      await api.account.changeEmail(body);
      // The stored user changes only through sync.
      syncEngine.requestSync();
      showToast('Your e-mail has been changed.');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <StackScreen
      onBack={navigation.goBack}
      title="Change e-mail"
      subtitle={`You’ll sign in with the new address. We’ll send a note about the change to ${user.email}.`}>
      <FormField
        {...EMAIL_FIELD_PROPS}
        form={formik}
        name="email"
        label="New e-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        ref={passwordRef}
        form={formik}
        name="password"
        label="Current password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={submitError} />
      <Button
        title="Save e-mail"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </StackScreen>
  );
}
