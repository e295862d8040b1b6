import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CreateAccountScreen} from '../screens/auth/CreateAccountScreen';
import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {NavigationRoot} from './NavigationRoot';
import type {AuthStackParams} from './types';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator({
  initialRouteName,
}: {
  initialRouteName: keyof AuthStackParams;
}) {
  return (
    <NavigationRoot>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
