import {useNavigation} from '@react-navigation/native';
import {Divider} from '@rneui/themed';
import {useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberNavigation} from '../../../navigation/types';
import {SignOutButton} from '../../main/account/SignOutButton';

/** The account actions that a member needs before the Account tab opens. */
export function AccountMenu() {
  const {tw} = useTheme();
  const {user} = useMemberData();
  const navigation = useNavigation<MemberNavigation>();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(routeName: 'Support' | 'DeleteAccount') {
    setIsOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton
        icon="account-circle-outline"
        label="Your account"
        onPress={() => setIsOpen(true)}
        style={tw`-mr-2.5`}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your account"
        subtitle={user.email ?? 'Signed in with Apple'}>
        <View>
          <ListRow
            icon="hand-heart-outline"
            title="If money feels like too much"
            onPress={() => openScreen('Support')}
          />
          <Divider />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title="Delete account"
            onPress={() => openScreen('DeleteAccount')}
          />
        </View>
        <SignOutButton />
      </Sheet>
    </>
  );
}
