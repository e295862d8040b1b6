import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';

interface AuthSwitchLinkProps {
  prompt: string;
  title: string;
  onPress(): void;
}

/** Links Create account and Sign in to each other, at the end of the screen. */
export function AuthSwitchLink({prompt, title, onPress}: AuthSwitchLinkProps) {
  const {tw} = useTheme();
  return (
    <Touchable role="link" onPress={onPress} style={tw`mt-auto justify-center`}>
      <Text color="textSecondary" align="center">
        {prompt}{' '}
        <Text variant="bodyStrong" color="primary">
          {title}
        </Text>
      </Text>
    </Touchable>
  );
}
