import {View} from 'react-native';
import {AdviceDisclaimer} from '../../../components/AdviceDisclaimer';
import {Card} from '../../../components/Card';
import {DeferredContent} from '../../../components/DeferredContent';
import {LegalLinks} from '../../../components/LegalLinks';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {TabScreen} from '../../../components/TabScreen';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useRefresh} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import type {TabScreenProps} from '../../../navigation/types';
import {DailyReminderRow} from '../reminders/DailyReminderRow';
import {AppearanceRow} from './AppearanceRow';
import {AppLockRow} from './AppLockRow';
import {ProfileCard} from './ProfileCard';
import {RetakeRow} from './RetakeRow';
import {SignOutButton} from './SignOutButton';

export function AccountScreen({navigation}: TabScreenProps<'Account'>) {
  const {tw} = useTheme();
  const {appVersion} = useServices();
  const {user, latestAssessment} = useMemberData();
  const {email, hasPassword} = user;
  const refreshData = useRefresh();

  return (
    <TabScreen title="Account" onRefresh={refreshData}>
      <ProfileCard onSubscribe={() => navigation.navigate('Subscribe')} />
      <RowGroup title="Your progress">
        {latestAssessment && (
          <RetakeRow onPress={() => navigation.navigate('RetakeIntro')} />
        )}
        <ListRow
          icon="chart-bar"
          title="Past reports"
          onPress={() => navigation.navigate('PastReports')}
        />
      </RowGroup>
      <RowGroup title="On this phone">
        <DailyReminderRow />
        <AppLockRow />
        <AppearanceRow />
      </RowGroup>
      {hasPassword && (
        <RowGroup title="Signing in">
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="email-outline"
            title="Change e-mail"
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        </RowGroup>
      )}
      {!hasPassword && email !== null && (
        <RowGroup title="Signing in">
          <ListRow
            icon="key-outline"
            title="Set a password"
            subtitle="To sign in without Apple or change your e-mail"
            onPress={() => navigation.navigate('SetPassword', {email})}
          />
        </RowGroup>
      )}
      <DeferredContent>
        <RowGroup title="Your data">
          <ListRow
            icon="tray-arrow-down"
            title="Download my data"
            onPress={() => navigation.navigate('DataExport')}
          />
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            tone="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <RowGroup title="Support">
          <ListRow
            icon="hand-heart-outline"
            title="If money feels like too much"
            subtitle="Where to find free help"
            onPress={() => navigation.navigate('Support')}
          />
        </RowGroup>
        <Card style={tw`mt-2 p-0`}>
          <SignOutButton />
        </Card>
        <View style={tw`px-2 pt-2`}>
          <AdviceDisclaimer />
          <LegalLinks />
          <Text variant="footnote" color="textSecondary" align="center">
            Version {appVersion}
          </Text>
        </View>
      </DeferredContent>
    </TabScreen>
  );
}
