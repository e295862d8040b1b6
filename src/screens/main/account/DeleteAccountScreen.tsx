import {View} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {InlineMessage} from '../../../components/InlineMessage';
import {ListRow} from '../../../components/ListRow';
import {StackScreen} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useSessionManager} from '../../../context/SessionContext';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberScreenProps} from '../../../navigation/types';
import {useForm} from '../../../utils/useForm';
import {ManageSubscriptionButton} from '../membership/ManageSubscriptionButton';

const schema = v.object({
  confirmation: v.pipe(
    v.string(),
    v.trim(),
    v.value('DELETE', 'Type DELETE in capital letters.'),
  ),
});

export function DeleteAccountScreen({
  navigation,
}: MemberScreenProps<'DeleteAccount'>) {
  const {tw} = useTheme();
  const sessionManager = useSessionManager();
  const session = useMemberSession();
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {confirmation: ''},
    onSubmit: () => sessionManager.deleteAccount(session),
  });

  return (
    <StackScreen
      onBack={navigation.goBack}
      title="Delete your account"
      subtitle="You’ll be signed out on every device straight away. Your reports, check-ins, notes, habits and wins are removed within 30 days. This can’t be undone.">
      <View style={tw`gap-2`}>
        <Card variant="accent" style={tw`gap-1 pb-1`}>
          <Text variant="bodyStrong">This doesn’t cancel a subscription</Text>
          <Text variant="caption">
            If you have one, cancel it in your app store first so that you
            aren’t charged again.
          </Text>
          <ManageSubscriptionButton
            variant="text"
            style={tw`-ml-3.5 max-w-full self-start`}
          />
        </Card>
        <ListRow
          icon="tray-arrow-down"
          hasIconTile
          title="Keep a copy first"
          subtitle="Download everything you’ve saved"
          onPress={() => navigation.navigate('DataExport')}
        />
      </View>
      <FormField
        form={formik}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InlineMessage message={submitError} />
      <Button
        title="Delete my account"
        variant="danger"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </StackScreen>
  );
}
