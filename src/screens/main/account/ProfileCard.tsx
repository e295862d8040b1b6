import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {InlineMessage} from '../../../components/InlineMessage';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {ManageSubscriptionButton} from '../membership/ManageSubscriptionButton';
import {usePurchase} from '../membership/usePurchase';
import {TrialProgressBar} from './TrialProgressBar';

function useMembershipSummary(): string {
  const {user} = useMemberData();
  const {status, accessEndsAt, willRenew} = useMembership();
  const {formatInstantDate} = useFormatters();
  const endDate = formatInstantDate(accessEndsAt);

  switch (status) {
    case 'checking':
      return 'Checking your membership…';
    case 'trial':
      return `Free trial · ends ${endDate}`;
    case 'active':
      return `Subscribed · ${willRenew ? 'renews' : 'paid until'} ${endDate}`;
    case 'expired':
      return `${user.entitlementEndsAt ? 'Subscription' : 'Free trial'} ended ${endDate}`;
  }
}

/** The member's address, membership status and store actions. */
export function ProfileCard({onSubscribe}: {onSubscribe(): void}) {
  const {tw} = useTheme();
  const {user} = useMemberData();
  const {status} = useMembership();
  const summary = useMembershipSummary();
  const purchase = usePurchase();
  const buttonStyle = tw`max-w-full grow`;

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        {status === 'active' ? (
          <IconTile icon="account-check-outline" tone="success" />
        ) : (
          <IconTile icon="account-outline" />
        )}
        <View accessible style={tw`flex-1`}>
          <Text variant="bodyStrong">
            {user.email ?? 'Signed in with Apple'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
      </View>
      {status === 'trial' && <TrialProgressBar />}
      {status === 'expired' && (
        <Card variant="inset">
          <Text variant="caption" color="textSecondary">
            Your wins and reports stay open. Lessons and check-ins are paused
            until you subscribe.
          </Text>
        </Card>
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {status === 'active' ? (
          <ManageSubscriptionButton variant="tinted" style={tw`w-full`} />
        ) : (
          <Button
            title="Subscribe"
            size="small"
            isDisabled={purchase.isUnconfirmed}
            onPress={onSubscribe}
            style={[buttonStyle, tw`min-w-37`]}
          />
        )}
        <Button
          title="Restore purchases"
          variant={status === 'active' ? 'text' : 'tinted'}
          size="small"
          isLoading={purchase.pendingAction === 'restore'}
          onPress={purchase.restorePurchases}
          style={[buttonStyle, status === 'active' && tw`-mb-2 -mt-1`]}
        />
      </View>
      <InlineMessage {...purchase.notice} />
    </Card>
  );
}
