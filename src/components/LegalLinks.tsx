import {View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {showErrorToast} from './showErrorToast';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LEGAL_PAGES = [
  {title: 'Terms of use', url: '/terms'},
  {title: 'Privacy policy', url: '/privacy'},
];

/** Opens the server's legal pages in the system browser. */
export function LegalLinks({isSubtle = false}: {isSubtle?: boolean}) {
  const {tw} = useTheme();
  const {httpClient, links} = useServices();
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-6`}>
      {LEGAL_PAGES.map(({title, url}) => (
        <Touchable
          key={url}
          role="link"
          onPress={() =>
            links.openUrl(httpClient.getUri({url})).catch(showErrorToast)
          }
          style={tw`justify-center`}>
          <Text
            variant={isSubtle ? 'footnote' : 'label'}
            color={isSubtle ? 'textSecondary' : 'primary'}
            style={isSubtle && tw`underline`}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
